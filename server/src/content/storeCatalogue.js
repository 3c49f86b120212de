import pg from 'pg';

const OUTLINE_COLUMNS = ['geometry', 'is_outline_approximate', 'outline_source', 'outline_accuracy_m'];

const getIds = (rows) => rows.map((row) => row.id);
const joinColumns = (columns, prefix = '') =>
  columns.map((column) => prefix + pg.escapeIdentifier(column)).join(', ');

/**
 * Inserts or updates `rows` and returns the number written. An unchanged row is not rewritten, so
 * devices do not download it again. An existing row keeps its `preservedColumns`.
 */
async function upsertRows(client, table, rows, preservedColumns = []) {
  if (rows.length === 0) return 0;
  const columns = Object.keys(rows[0]);
  const updatedColumns = columns.filter((column) => !preservedColumns.includes(column));
  const newValues = joinColumns(updatedColumns, 'EXCLUDED.');
  const { rowCount } = await client.query(
    `INSERT INTO ${table} AS stored (${joinColumns(columns)})
     SELECT ${joinColumns(columns)} FROM jsonb_populate_recordset(NULL::${table}, $1)
     ON CONFLICT (id) DO UPDATE SET (${joinColumns(updatedColumns)}) = (${newValues})
     WHERE (${joinColumns(updatedColumns, 'stored.')}) IS DISTINCT FROM (${newValues})`,
    [JSON.stringify(rows)],
  );
  return rowCount;
}

/** Like `upsertRows`, and also restores the rows that had been tombstoned. */
function upsertSyncedRows(client, table, rows, preservedColumns) {
  const undeletedRows = rows.map((row) => ({ ...row, deleted_at: null }));
  return upsertRows(client, table, undeletedRows, preservedColumns);
}

/** Tombstones the rows of `table` that are not in `keptRows`, and returns them. */
async function tombstoneOtherRows(client, table, keptRows) {
  const { rows } = await client.query(
    `UPDATE ${table} SET deleted_at = now() WHERE deleted_at IS NULL AND id <> ALL ($1) RETURNING *`,
    [getIds(keptRows)],
  );
  return rows;
}

async function storeSyncedRows(client, table, rows) {
  const writtenCount = await upsertSyncedRows(client, table, rows);
  return writtenCount + (await tombstoneOtherRows(client, table, rows)).length;
}

/** Notices follow their zone, so that a zone removed by mistake comes back with its bans. */
async function storeZones(client, zones) {
  await client.query(
    `UPDATE notices SET deleted_at = NULL FROM zones
     WHERE zones.id = notices.zone_id AND notices.deleted_at = zones.deleted_at AND zones.id = ANY ($1)`,
    [getIds(zones)],
  );
  const imported = await client.query('SELECT id FROM zones WHERE NOT is_outline_approximate');
  const importedIds = new Set(getIds(imported.rows));
  const importedZones = zones.filter((zone) => importedIds.has(zone.id));
  const approximateZones = zones.filter((zone) => !importedIds.has(zone.id));
  const writtenCount =
    (await upsertSyncedRows(client, 'zones', approximateZones)) +
    (await upsertSyncedRows(client, 'zones', importedZones, OUTLINE_COLUMNS));

  const removedZones = await tombstoneOtherRows(client, 'zones', zones);
  await client.query(
    'UPDATE notices SET deleted_at = now() WHERE deleted_at IS NULL AND zone_id = ANY ($1)',
    [getIds(removedZones)],
  );
  return { writtenCount, removedZoneSlugs: removedZones.map((zone) => zone.slug).sort() };
}

/**
 * Makes the content tables equal to `catalogue`. `client` must be in a sync transaction.
 * @returns {Promise<{ changedCount: number, removedZoneSlugs: string[] }>} `changedCount` counts synced records.
 */
export async function storeCatalogue(client, catalogue) {
  const { writtenCount, removedZoneSlugs } = await storeZones(client, catalogue.zones);
  let changedCount = writtenCount + removedZoneSlugs.length;
  changedCount += await storeSyncedRows(client, 'credential_schemes', catalogue.credentialSchemes);
  changedCount += await storeSyncedRows(client, 'zone_rules', catalogue.rules);
  changedCount += await storeSyncedRows(client, 'exemptions', catalogue.exemptions);

  await client.query('DELETE FROM notice_templates');
  await upsertRows(client, 'notice_templates', catalogue.noticeTemplates);
  return { changedCount, removedZoneSlugs };
}
