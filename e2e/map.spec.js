import { createAccount } from '../server/test/support/builders.js';
import { expect, test } from './support/fixtures.js';
import { getPinPosition, searchMap } from './support/mapDriver.js';

/** The width in pixels of the widest zone polygon under `point`, or 0. */
const getOutlineWidth = (page, point) =>
  page.locator('.map-polygon').evaluateAll((polygons, { x, y }) => {
    const boxes = polygons.map((polygon) => polygon.getBoundingClientRect());
    const coveringBoxes = boxes.filter(
      (box) => box.left < x && x < box.right && box.top < y && y < box.bottom,
    );
    return Math.max(0, ...coveringBoxes.map((box) => box.width));
  }, point);

test('zooming into a city outline and tapping it opens its rules, exemptions and credential', async ({
  app,
  page,
  server,
}) => {
  await app.openSignedIn(await createAccount({ pool: server.pool, tier: 'pro' }));
  await searchMap(page, 'Berlin', /^Berlin.*Town/);
  await expect(page.getByTestId('map-pin')).toBeVisible();
  const point = await getPinPosition(page);
  await page.getByRole('button', { name: 'Remove pin' }).click();
  const initialWidth = await getOutlineWidth(page, point);
  expect(initialWidth).toBeGreaterThan(0);

  await page.mouse.move(point.x, point.y);
  await page.mouse.wheel(0, -120);
  await expect.poll(() => getOutlineWidth(page, point)).toBeGreaterThan(1.5 * initialWidth);
  await page.mouse.click(point.x, point.y);

  await expect(page.getByRole('heading', { name: /Berlin/ })).toBeVisible();
  await expect(page.getByText('Badge required')).toBeVisible();
  const {
    rows: [zone],
  } = await server.pool.query(
    `SELECT (SELECT text_summary FROM zone_rules WHERE zone_id = $1 ORDER BY position LIMIT 1) AS rule,
            (SELECT description FROM exemptions WHERE zone_id = $1 ORDER BY position LIMIT 1) AS exemption`,
    [await app.getZoneId('de-berlin')],
  );
  await expect(page.getByText(zone.rule).first()).toBeVisible();
  await page.getByRole('button', { name: /^Exemptions/ }).click();
  await expect(page.getByText(zone.exemption)).toBeVisible();
});
