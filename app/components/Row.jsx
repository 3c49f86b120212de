import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme.js';

/** Horizontal layout. `isSpread` pushes the children apart, and `canWrap` lets them continue on a new line. */
const Row = ({
  gap = spacing.md,
  align = 'center',
  isSpread = false,
  canWrap = false,
  style,
  ...viewProps
}) => (
  <View
    style={[
      styles.row,
      { columnGap: gap, alignItems: align },
      isSpread && styles.spread,
      canWrap && styles.wrap,
      style,
    ]}
    {...viewProps}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap', rowGap: 6 },
});

export default Row;
