/**
 * Returns the account's undeleted records with `ids`, each as JSON text. PostgreSQL serialises them,
 * which keeps megabytes of outlines off the event loop.
 */
export async function readRecordTexts(client, collection, account, ids) {
  const { name, table, columns, idColumn, ownerColumn, isDeleted } = collection;
  const { rows } = await client.query({
    name: `read-${name}`,
    text: `SELECT row_to_json(record)::text AS json FROM (
             SELECT ${columns} FROM ${table}
             WHERE ${idColumn} = ANY($1) AND NOT (${isDeleted}) ${ownerColumn ? `AND ${ownerColumn} = $2` : ''}
           ) record`,
    values: ownerColumn ? [ids, account[ownerColumn]] : [ids],
  });
  return rows.map((row) => row.json);
}

/** Returns one record as the API sends it, or null if it is unknown or deleted. */
export async function readRecord(client, collection, account, id) {
  const [text] = await readRecordTexts(client, collection, account, [id]);
  return text ? JSON.parse(text) : null;
}
