import { use, useImperativeHandle, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../constants/theme.js';
import { BottomInsetContext } from '../context/BottomInsetContext.jsx';
import { useFocusedFieldScroll } from '../hooks/useFocusedFieldScroll.js';

/** The body of a screen or sheet. It scrolls under the home bar, and keeps the focused field in view. */
const ScrollBody = ({ ref, contentContainerStyle, ...scrollViewProps }) => {
  const paddingBottom = spacing.lg + use(BottomInsetContext);
  const scrollRef = useRef(null);
  useImperativeHandle(ref, () => scrollRef.current, []);
  useFocusedFieldScroll(scrollRef);
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle, { paddingBottom }]}
      {...scrollViewProps}
    />
  );
};

/** Spread these on a `FlatList` or `SectionList` that is the body of a screen or sheet. */
export const scrollBodyProps = {
  renderScrollComponent: (scrollViewProps) => <ScrollBody {...scrollViewProps} />,
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});

export default ScrollBody;
