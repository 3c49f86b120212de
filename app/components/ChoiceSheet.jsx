import ModalSheet from './ModalSheet.jsx';
import OptionRow from './OptionRow.jsx';

/** One choice from a short list of `{ value, title, subtitle?, icon? }`; choosing closes the sheet. */
const ChoiceSheet = ({ title, options, value, onChange, onClose }) => (
  <ModalSheet title={title} onClose={onClose}>
    {options.map(({ value: optionValue, ...rowProps }) => (
      <OptionRow
        key={String(optionValue)}
        isSelected={optionValue === value}
        onPress={() => {
          onClose();
          onChange(optionValue);
        }}
        {...rowProps}
      />
    ))}
  </ModalSheet>
);

export default ChoiceSheet;
