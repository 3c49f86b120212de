import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme.js';

/** Vertical layout. `isFlexible` takes the parent's remaining space. */
const Column = ({ gap = spacing.md, isFlexible = false, style, ...viewProps }) => (
  <View style={[{ gap }, isFlexible && styles.flexible, style]} {...viewProps} />
);

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
});

export default Column;
