import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { from as copyFrom } from 'pg-copy-streams';
import { withTransaction } from '../database/transactions.js';

const DATA_DIRECTORY = new URL('../../data/', import.meta.url);
const TABLES = ['localities', 'locality_names', 'postcodes'];

async function isLoaded(client, checksum) {
  const { rowCount } = await client.query('SELECT FROM gazetteer_version WHERE checksum = $1', [checksum]);
  return rowCount > 0;
}

/**
 * Replaces the gazetteer tables with the files in server/data, unless those are already loaded.
 * Searches keep reading the previous version until the transaction commits.
 * @returns {Promise<{ isChanged: boolean }>}
 */
export async function loadGazetteer({ pool }) {
  const files = await Promise.all(
    TABLES.map((table) => readFile(new URL(`${table}.csv.gz`, DATA_DIRECTORY))),
  );
  const checksum = createHash('sha256').update(Buffer.concat(files)).digest('hex');
  return withTransaction(pool, async (client) => {
    await client.query('LOCK TABLE gazetteer_version');
    if (await isLoaded(client, checksum)) return { isChanged: false };
    for (const [index, table] of TABLES.entries()) {
      await client.query(`DELETE FROM ${table}`);
      const copyStream = client.query(copyFrom(`COPY ${table} FROM STDIN (FORMAT csv, HEADER)`));
      await pipeline(Readable.from([files[index]]), createGunzip(), copyStream);
      await client.query(`ANALYZE ${table}`);
    }
    await client.query('DELETE FROM gazetteer_version');
    await client.query('INSERT INTO gazetteer_version (checksum) VALUES ($1)', [checksum]);
    return { isChanged: true };
  });
}
