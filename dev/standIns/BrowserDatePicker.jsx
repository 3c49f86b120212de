import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../app/components/Button.jsx';
import ModalSheet from '../../app/components/ModalSheet.jsx';
import { fontFamilies, palette, radii } from '../../app/constants/theme.js';

const inputStyle = {
  padding: 14,
  font: `16px ${fontFamilies.regular}`,
  border: `1px solid ${palette.border}`,
  borderRadius: radii.input,
};

const DateInput = ({ mode, title, value, minDate, maxDate, onConfirm }) => {
  const { t } = useTranslation();
  const [text, setText] = useState(value);
  return (
    <>
      <input
        type={mode}
        aria-label={title}
        value={text}
        min={minDate}
        max={maxDate}
        onChange={(event) => setText(event.target.value)}
        style={inputStyle}
      />
      <Button
        title={t('common.done')}
        isDisabled={text === '' || text < minDate || text > maxDate}
        onPress={() => onConfirm(text)}
      />
    </>
  );
};

/** The browser's date or time input, with the props of `NativeDatePicker`. */
const BrowserDatePicker = ({ onChange, onClose, ...inputProps }) => {
  const confirmValue = (value) => {
    onClose();
    onChange(value);
  };
  return (
    <ModalSheet title={inputProps.title} onClose={onClose}>
      <DateInput onConfirm={confirmValue} {...inputProps} />
    </ModalSheet>
  );
};

export default BrowserDatePicker;
