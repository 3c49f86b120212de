import { pressButton } from './screenSteps.js';
import { expect } from './fixtures.js';

const CODE_PATTERN = /\b\w{4}-\w{4}-\w{4}\b/;

export const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

/** The map's main action, which no other screen that these tests visit has. */
export const getMapButton = (page) => page.getByRole('button', { name: /^Check destination/ });

/** Fills the field on the top screen: those below it keep their fields, hidden. */
export const fillField = (page, label, text) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);

export const pressDialogButton = (page, name) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

export async function signIn(page, { email, password }) {
  await fillField(page, 'Work email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

/** Waits for a message to `email` in the mail catcher, and returns its code. */
export async function readMailedCode(server, email) {
  const findMessage = async () =>
    (await server.mailCatcher.listMessages()).find(({ to }) => to.includes(email));
  await expect.poll(findMessage).toBeDefined();
  return (await findMessage()).text.match(CODE_PATTERN)[0];
}

/** Creates a shareable invite on the Members screen, and returns its code. */
export async function createInviteCode(page) {
  await pressButton(page, 'Invite member');
  await page.getByRole('radio', { name: 'By code' }).click();
  await pressButton(page, 'Create code');
  return page.getByText(CODE_PATTERN).textContent();
}

/** Queues an edit as a form would, without the form's own checks. */
export const queueEdit = (page, collection, record) =>
  page.evaluate((edit) => globalThis.preview.runtime.editor.saveRecord(...edit), [collection, record]);
