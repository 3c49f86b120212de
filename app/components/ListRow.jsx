import { StyleSheet, View } from 'react-native';
import { palette, spacing, tones } from '../constants/theme.js';
import { useHasLargeText } from '../hooks/useHasLargeText.js';
import AppText from './AppText.jsx';
import Column from './Column.jsx';
import Icon from './Icon.jsx';
import IconTile from './IconTile.jsx';
import Touchable from './Touchable.jsx';

/**
 * A row with an icon tile (or any `leading` node), a title, and a `value` text or `accessory` node.
 * With `onPress` it is a control and ends in `trailingIcon`; pass null for none.
 */
const ListRow = ({
  icon,
  tone = 'accent',
  leading,
  title,
  subtitle,
  value,
  accessory,
  trailingIcon = 'chevron-forward',
  label = [title, subtitle, value].filter(Boolean).join(', '),
  style,
  children,
  ...touchableProps
}) => {
  const isValueBelow = useHasLargeText();
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} size={36} /> : leading}
      <Column gap={1} isFlexible>
        <AppText weight="medium" color={tone === 'danger' ? tones.danger.text : palette.text}>
          {title}
        </AppText>
        {Boolean(subtitle) && <AppText variant="small">{subtitle}</AppText>}
        {Boolean(value) && isValueBelow && <AppText color={palette.textSecondary}>{value}</AppText>}
        {children}
      </Column>
      {Boolean(value) && !isValueBelow && (
        <AppText color={palette.textSecondary} align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {accessory}
    </>
  );
  if (!touchableProps.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable label={label} style={[styles.row, style]} {...touchableProps}>
      {content}
      {trailingIcon && (
        <Icon name={trailingIcon} size={18} color={palette.textMuted} style={styles.trailingIcon} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  value: { maxWidth: '42%' },
  trailingIcon: { marginLeft: -spacing.xs },
});

export default ListRow;
