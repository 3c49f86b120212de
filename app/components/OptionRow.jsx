import { StyleSheet } from 'react-native';
import { palette, radii, spacing } from '../constants/theme.js';
import Icon from './Icon.jsx';
import ListRow from './ListRow.jsx';

/** A bordered `ListRow` that is one of several choices. */
const OptionRow = ({ isSelected = false, role = 'radio', style, ...rowProps }) => (
  <ListRow
    role={role}
    aria-checked={role === 'button' ? undefined : isSelected}
    trailingIcon={null}
    accessory={isSelected && <Icon name="checkmark-circle" size={24} color={palette.accent} />}
    style={[optionStyles.option, isSelected && optionStyles.selected, style]}
    {...rowProps}
  />
);

export const optionStyles = StyleSheet.create({
  option: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: palette.border,
    backgroundColor: palette.field,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.accentTint },
});

export default OptionRow;
