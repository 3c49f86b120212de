import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../constants/theme.js';

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});

/** Spread these on a `FlatList` or `SectionList` that is a screen's body. */
export const scrollBodyProps = {
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: styles.content,
};

const ScrollBody = (scrollViewProps) => <ScrollView {...scrollBodyProps} {...scrollViewProps} />;

export default ScrollBody;
