import { screen } from '@testing-library/react-native';
import { pressButton } from './screenSteps.js';

/** Pastes `text` into a stop field, which is added unless it is the first. */
export async function enterStop(user, number, text) {
  if (number > 1) await pressButton(user, 'Add a stop');
  await user.paste(screen.getByLabelText(`Stop ${number}`), text);
}

export const submitCheck = (user) => pressButton(user, /^Check \d+ stops?$/);
