import pg from 'pg';

/** Returns the SQL fragments and parameters for the columns of `row`. Values are always parameters. */
export function describeRow(row) {
  const columns = Object.keys(row).map(pg.escapeIdentifier);
  return {
    columns,
    insertClause: `(${columns.join(', ')}) VALUES (${columns.map((_, index) => `$${index + 1}`).join(', ')})`,
    values: Object.values(row),
  };
}

/**
 * Inserts `row`, whose keys are column names, and returns the stored row.
 * pg sends an array as a PostgreSQL array, so pass a `jsonb` list as a JSON string.
 */
export async function insertRow(database, table, row) {
  const { insertClause, values } = describeRow(row);
  const { rows } = await database.query(`INSERT INTO ${table} ${insertClause} RETURNING *`, values);
  return rows[0];
}
