/** Presses the visible button with exactly this `name`. Screens below the top one are hidden. */
export const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

/** Answers the import screen's file picker with a file of `buffer`. */
export async function pickFile(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a CSV file');
  await (await fileChooser).setFiles({ name: 'fleet.csv', mimeType: 'text/csv', buffer });
}
