import { useEffect, useEffectEvent, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { spacing } from '../../constants/theme.js';

/**
 * Scrolls the active stop to the top while the keyboard is open, which leaves room for its suggestions,
 * and when it has an error. Returns the layout handlers of the list and of its rows.
 */
export const useActiveStopScroll = ({ control, activeIndex, scrollViewRef }) => {
  const { errors } = useFormState({ control, name: 'stops' });
  const listTop = useRef(0);
  const rowTops = useRef([]);

  const scrollToActiveStop = () => {
    const rowTop = rowTops.current[activeIndex];
    if (rowTop !== undefined) scrollViewRef.current?.scrollTo({ y: listTop.current + rowTop - spacing.sm });
  };
  const handleKeyboardShow = useEffectEvent(scrollToActiveStop);
  useEffect(() => {
    // A frame later than ScrollBody's own scroll, which reveals the field but not its suggestions.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      requestAnimationFrame(() => handleKeyboardShow()),
    );
    return () => subscription.remove();
  }, []);

  return {
    handleListLayout: ({ nativeEvent }) => {
      listTop.current = nativeEvent.layout.y;
    },
    handleRowLayout: (index, { nativeEvent }) => {
      rowTops.current[index] = nativeEvent.layout.y;
      if (index === activeIndex && (Keyboard.isVisible() || errors.stops?.[index])) scrollToActiveStop();
    },
  };
};
