import { useEffect } from 'react';
import { Keyboard, TextInput } from 'react-native';

// Room for a line of hint or error under the field.
const FIELD_MARGIN = 32;

const scrollToFocusedField = (scrollView) => {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView.contains(input)) return;
  const viewport = scrollView.getBoundingClientRect();
  const field = input.getBoundingClientRect();
  // A field that is taller than the viewport keeps its first line in view.
  const distance = Math.min(field.bottom + FIELD_MARGIN - viewport.bottom, field.top - viewport.top);
  if (distance > 0) scrollView.scrollTo({ y: scrollView.scrollTop + distance });
};

/**
 * Scrolls the focused field into view once the keyboard has shrunk the scroll view of `scrollRef`.
 * Android's scroll view does that by itself; iOS leaves the field behind the keyboard or the footer.
 */
export const useFocusedFieldScroll = (scrollRef) => {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToFocusedField(scrollRef.current),
    );
    return () => subscription.remove();
  }, [scrollRef]);
};
