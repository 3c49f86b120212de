import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { openSection, renderApp } from './renderApp.jsx';

export const pressButton = async (user, name) => user.press(await screen.findByRole('button', { name }));

/** Renders the app on `section`. `press` takes a button's name. */
export async function renderSection(section, options) {
  const app = await renderApp(options);
  await openSection(app.user, section);
  return { ...app, press: (name) => pressButton(app.user, name) };
}

/** Chooses the option whose text starts with `title` in the platform's picker of the field with `label`. */
export async function selectOption(user, label, title) {
  const isIos = Platform.OS === 'ios';
  if (isIos) await user.press(screen.getByLabelText(label));
  const picker = screen.getAllByLabelText(label, { exact: false }).find(({ props }) => props.items);
  const index = picker.props.items.findIndex((item) => item.label.startsWith(title));
  if (isIos) {
    fireEvent(picker, 'change', {
      nativeEvent: { newValue: picker.props.items[index].value, newIndex: index },
    });
    await user.press(screen.getByText('Done'));
  } else {
    fireEvent(picker, 'select', { nativeEvent: { position: index } });
  }
}

/** Replaces the text of the field with `label`. */
export const fillField = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
