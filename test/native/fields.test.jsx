import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, Text } from 'react-native';
import { createApiClient } from '../../app/api/httpClient.js';
import DateField from '../../app/components/DateField.jsx';
import SelectField from '../../app/components/SelectField.jsx';
import TextField from '../../app/components/TextField.jsx';
import { RuntimeContext } from '../../app/context/RuntimeContext.jsx';
import { ServicesContext } from '../../app/context/ServicesContext.jsx';
import '../../app/locales/i18n.js';
import { createRuntime } from '../../app/store/runtime.js';

function openDateField(props) {
  const services = { apiClient: createApiClient({}), DatePicker: ({ value }) => <Text>{value}</Text> };
  render(
    <ServicesContext value={services}>
      <RuntimeContext value={createRuntime(services)}>
        <DateField label="Valid to" {...props} />
      </RuntimeContext>
    </ServicesContext>,
  );
  fireEvent.press(screen.getByRole('button', { name: /^Valid to/ }));
}

test('a screen reader announces the error of a field when it appears', () => {
  render(<TextField label="Plate" />);

  screen.rerender(<TextField label="Plate" error="Enter the plate" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter the plate');
});

test('a screen reader reads the error with its field', () => {
  render(<TextField label="Plate" hint="As on the papers" error="Enter the plate" />);

  expect(screen.getByHintText('Enter the plate')).toHaveAccessibleName('Plate');
});

test('a screen reader reads the selected option of a select field', () => {
  render(<SelectField label="Fuel" options={[{ value: 'diesel', title: 'Diesel' }]} value="diesel" />);

  const control = Platform.select({
    ios: () => screen.getByRole('combobox', { name: 'Fuel', value: { text: 'Diesel' } }),
    android: () => screen.getByLabelText('Fuel, Diesel'),
  })();

  expect(control).toBeVisible();
});

test.each([
  [{ minDate: '2027-03-01' }, '2027-03-01'],
  [{ maxDate: '2027-01-05' }, '2027-01-05'],
])('the picker of a date outside %j opens on the limit', (limits, expectedDate) => {
  openDateField({ value: '2027-02-01', ...limits });

  expect(screen.getByText(expectedDate)).toBeOnTheScreen();
});
