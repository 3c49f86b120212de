async function runTransaction(pool, beginStatement, callback) {
  const client = await pool.connect();
  let rollbackError;
  try {
    await client.query(beginStatement);
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch((cause) => {
      rollbackError = cause;
    });
    throw error;
  } finally {
    // With an error as its argument, release() discards the connection.
    client.release(rollbackError);
  }
}

/** Runs `callback(client)` in a transaction and resolves with its result after the commit. */
export function withTransaction(pool, callback) {
  return runTransaction(pool, 'BEGIN', callback);
}

/**
 * Like `withTransaction`, for writes to synced tables. It locks the sync clock first, which
 * serialises all such writes: keep mail, hashing and parsing outside `callback`.
 * The timeout frees the clock if this process hangs or its host disappears.
 */
export function withSyncTransaction(pool, callback) {
  return runTransaction(
    pool,
    `BEGIN;
     SET LOCAL idle_in_transaction_session_timeout = '30s';
     SELECT FROM sync_clock FOR UPDATE`,
    callback,
  );
}

/** Runs `callback(client)` on one consistent, read-only snapshot. */
export function withSnapshot(pool, callback) {
  return runTransaction(pool, 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY', callback);
}
