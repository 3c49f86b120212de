/** Returns `{ id, deleted_at }` of the organisation's vehicle `id`, or undefined. */
export async function findVehicle({ client, account }, id) {
  const { rows } = await client.query('SELECT id, deleted_at FROM vehicles WHERE org_id = $1 AND id = $2', [
    account.org_id,
    id,
  ]);
  return rows[0];
}
