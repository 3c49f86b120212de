import { pressButton } from './screenSteps.js';

/** Answers the import screen's file picker with a file of `buffer`. */
export async function pickFile(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a CSV file');
  await (await fileChooser).setFiles({ name: 'fleet.csv', mimeType: 'text/csv', buffer });
}

export async function openVehicles(app, account) {
  await app.openSignedIn(account);
  await app.openSection('Vehicles');
}

/** Returns the vehicles that the server holds for the account's organisation, by plate. */
export async function listStoredVehicles(server, account) {
  const sql = 'SELECT * FROM vehicles WHERE org_id = $1 AND deleted_at IS NULL ORDER BY plate';
  return (await server.pool.query(sql, [account.orgId])).rows;
}
