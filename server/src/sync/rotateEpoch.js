/** Changes every scope key, so that each device replaces its cache at its next sync. */
export async function rotateEpoch(database) {
  await database.query('UPDATE sync_clock SET epoch = gen_random_uuid()');
}
