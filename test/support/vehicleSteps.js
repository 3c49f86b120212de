import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { openSection, renderApp } from './renderApp.jsx';

/** Renders the app on `section`. `press` takes a button's name. */
export async function renderSection(section, options) {
  const app = await renderApp(options);
  await openSection(app.user, section);
  const press = async (name) => app.user.press(await screen.findByRole('button', { name }));
  return { ...app, press };
}

/** Chooses `value` in the platform's picker of the select field with `label`. */
export async function selectOption(user, label, value) {
  if (Platform.OS === 'ios') await user.press(screen.getByLabelText(label));
  const picker = screen
    .getAllByLabelText(label)
    .find(({ props }) => props.testID === `${Platform.OS}_picker`);
  fireEvent(picker, 'valueChange', value);
  if (Platform.OS === 'ios') await user.press(screen.getByTestId('done_button'));
}

/** Replaces the text of the field with `label`. */
export const fillField = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
