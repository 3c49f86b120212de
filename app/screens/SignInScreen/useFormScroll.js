import { useRef } from 'react';

/**
 * Scrolls the hero out of view when the keyboard shrinks the viewport. The platform would reveal only the
 * focused field, and on a small phone the other field and the button would stay behind the keyboard.
 */
export const useFormScroll = () => {
  const scrollRef = useRef(null);
  const heroHeight = useRef(0);
  const viewportHeight = useRef(0);
  const hasFocusedField = useRef(false);

  return {
    scrollRef,
    onFieldFocus: () => {
      hasFocusedField.current = true;
    },
    onHeroLayout: ({ nativeEvent: { layout } }) => {
      heroHeight.current = layout.height;
    },
    onViewportLayout: ({ nativeEvent: { layout } }) => {
      const hasShrunk = layout.height < viewportHeight.current;
      viewportHeight.current = layout.height;
      // The hero shrinks in the same layout pass, and reports its height after the viewport.
      if (hasShrunk && hasFocusedField.current)
        requestAnimationFrame(() => scrollRef.current?.scrollTo({ y: heroHeight.current }));
    },
  };
};
