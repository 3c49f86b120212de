import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { OverlayProvider } from '../../app/context/OverlayContext.jsx';
import '../../app/locales/i18n.js';
import NativeDatePicker from '../../app/native/NativeDatePicker.jsx';

const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
const dismissDialog = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);

// What the platform's picker does when the user picks a value or cancels.
const pickerDriver = Platform.select({
  android: {
    getProps: () => openDialog.mock.lastCall[0],
    pickValue: (date) => openDialog.mock.lastCall[0].onValueChange({}, date),
    cancel: () => openDialog.mock.lastCall[0].onDismiss(),
  },
  ios: {
    getProps: () => screen.UNSAFE_getByProps({ display: 'spinner' }).props,
    pickValue: (date) => {
      fireEvent(screen.getByTestId('date-wheel'), 'change', { nativeEvent: { timestamp: date.getTime() } });
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    },
    cancel: () => fireEvent.press(screen.getByRole('button', { name: 'Close' })),
  },
});

const Providers = ({ children }) => (
  <NavigationContainer>
    <OverlayProvider>{children}</OverlayProvider>
  </NavigationContainer>
);

const renderPicker = (props) => {
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  render(<NativeDatePicker mode="date" title="Valid from" value="2027-01-12" {...callbacks} {...props} />, {
    wrapper: Providers,
  });
  return callbacks;
};

test('the picker opens on the local calendar date of its value', () => {
  renderPicker();

  expect(pickerDriver.getProps().value).toEqual(new Date(2027, 0, 12));
});

test('a date picked late in the evening stays on its calendar day', () => {
  const { onChange } = renderPicker();

  pickerDriver.pickValue(new Date(2027, 2, 28, 23, 30));

  expect(onChange).toHaveBeenCalledWith('2027-03-28');
});

test('a time is returned as hours and minutes', () => {
  const { onChange } = renderPicker({ mode: 'time', value: '18:00' });

  pickerDriver.pickValue(new Date(2027, 0, 11, 6, 5));

  expect(onChange).toHaveBeenCalledWith('06:05');
});

if (Platform.OS === 'android') {
  test('the dialog closes when its screen unmounts', () => {
    renderPicker();
    dismissDialog.mockClear();

    screen.unmount();

    expect(dismissDialog).toHaveBeenCalledWith('date');
  });
}

test('cancelling closes the picker without a value', () => {
  const { onChange, onClose } = renderPicker();

  pickerDriver.cancel();

  expect(onClose).toHaveBeenCalled();
  expect(onChange).not.toHaveBeenCalled();
});
