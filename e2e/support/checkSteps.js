import { createRequire } from 'node:module';

// Playwright compiles files under test/ to CommonJS, whose names an ES module cannot import.
export const { buildGpx, buildLine } = createRequire(import.meta.url)('../../test/support/gpxBuilder.js');

export const getStopField = (page, number) =>
  page.getByRole('textbox', { name: `Stop ${number}`, exact: true });

/** Types `query` into a stop, which is added unless it is the first, and picks the suggestion named `suggestion`. */
export async function chooseStop(page, number, query, suggestion) {
  if (number > 1) await page.getByRole('button', { name: 'Add a stop' }).click();
  await getStopField(page, number).fill(query);
  await page.getByRole('button', { name: suggestion }).first().click();
}

export const submitCheck = (page) => page.getByRole('button', { name: /^Check \d+ stops?$/ }).click();

/** Attaches a GPX track through the `[lng, lat]` positions. */
export async function attachRoute(page, positions, name) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Attach a route file/ }).click();
  const buffer = Buffer.from(buildGpx(positions, name));
  await (await fileChooser).setFiles({ name: 'route.gpx', mimeType: 'application/gpx+xml', buffer });
}

export async function saveTrip(page, name) {
  await page.getByRole('button', { name: 'Save trip' }).click();
  await page.getByRole('textbox', { name: 'Trip name' }).fill(name);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}
