import { useRef } from 'react';
import { spacing } from '../../constants/theme.js';

/**
 * Scrolls a form to one of its fields, and to `focusField` once it is laid out. Select and date fields
 * cannot take the keyboard focus, which is what scrolls a text input into view.
 */
export const useFieldScroll = (focusField) => {
  const scrollRef = useRef(null);
  const offsetsByField = useRef({});

  const scrollToField = (field, { animated }) =>
    scrollRef.current?.scrollTo({ y: Math.max(0, offsetsByField.current[field] - spacing.lg), animated });

  const recordOffset = (fields, offset) => {
    const isFirstLayout = !(fields[0] in offsetsByField.current);
    for (const field of fields) offsetsByField.current[field] = offset;
    if (isFirstLayout && fields.includes(focusField)) scrollToField(focusField, { animated: false });
  };

  const scrollToFirstError = (errors) => {
    const offsets = offsetsByField.current;
    const [firstField] = Object.keys(errors).sort((first, second) => offsets[first] - offsets[second]);
    scrollToField(firstField, { animated: true });
  };

  return { scrollRef, recordOffset, scrollToFirstError };
};
