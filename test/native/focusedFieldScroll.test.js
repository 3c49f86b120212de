import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { useFocusedFieldScroll } from '../../app/hooks/useFocusedFieldScroll.js';

const buildElement = (top, bottom) => ({ getBoundingClientRect: () => ({ top, bottom }) });

/** Opens the keyboard on `field`, in a viewport from y = 100 to 400 that is scrolled by 50. */
function showKeyboard(field, { isInside = true } = {}) {
  const scrollTo = jest.fn();
  const scrollView = { ...buildElement(100, 400), scrollTop: 50, contains: () => isInside, scrollTo };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  renderHook(() => useFocusedFieldScroll({ current: scrollView }));
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollTo;
}

test('a field behind the keyboard scrolls into view with room for its error', () => {
  expect(showKeyboard(buildElement(500, 550))).toHaveBeenCalledWith({ y: 232 });
});

test('a field in view stays where it is', () => {
  expect(showKeyboard(buildElement(200, 250))).not.toHaveBeenCalled();
});

test('a field that is taller than the viewport keeps its first line in view', () => {
  expect(showKeyboard(buildElement(300, 900))).toHaveBeenCalledWith({ y: 250 });
});

test('a field outside the scroll view does not scroll it', () => {
  expect(showKeyboard(buildElement(500, 550), { isInside: false })).not.toHaveBeenCalled();
});
