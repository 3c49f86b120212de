import { View } from 'react-native';
import ListRow from './ListRow.jsx';
import ModalSheet from './ModalSheet.jsx';

/** A menu. `actions` is a list of `ListRow` props; choosing one closes the sheet. */
const ActionSheet = ({ title, actions, onClose }) => (
  <ModalSheet title={title} onClose={onClose}>
    <View>
      {actions.map(({ onPress, ...rowProps }) => (
        <ListRow
          key={rowProps.title}
          trailingIcon={null}
          onPress={() => {
            onClose();
            onPress();
          }}
          {...rowProps}
        />
      ))}
    </View>
  </ModalSheet>
);

export default ActionSheet;
