/** Chooses the first suggestion for `query` whose label matches `name`. */
export async function searchMap(page, query, name) {
  await page.getByRole('searchbox', { name: 'City, address or zone' }).fill(query);
  await page.getByRole('button', { name }).first().click();
}

/** The screen position of the tip of the pin that marks a searched place. */
export async function getPinPosition(page) {
  const { x, y, width, height } = await page.getByTestId('map-pin').boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
