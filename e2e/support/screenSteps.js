/** Presses the visible button with exactly this `name`. Screens below the top one are hidden. */
export const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
