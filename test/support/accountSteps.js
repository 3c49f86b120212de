import { screen } from '@testing-library/react-native';

/** Presses the button with `name` in the open dialog or sheet. */
export async function pressDialogButton(user, name) {
  // An overlay is rendered after the screen, which may have a button of the same name.
  await user.press((await screen.findAllByRole('button', { name })).at(-1));
}

/** Returns the bodies of the requests that the fake API received on `route`, such as `POST /invites`. */
export const getRequestBodies = (api, route) =>
  api.requests.filter(({ method, url }) => `${method} ${url}` === route).map(({ body }) => body);
