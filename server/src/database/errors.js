const SOCKET_ERROR_CODES = new Set([
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EHOSTUNREACH',
]);
// Connection exception, insufficient resources, operator intervention, idle transaction timeout.
const UNAVAILABLE_SQLSTATE = /^(08|53|57|25P03)/;
// pg raises these without a code.
const CONNECTION_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client .* not queryable)/;

/** Tells whether `error` means that PostgreSQL cannot be reached at the moment. */
export function isDatabaseUnavailable(error) {
  return (
    SOCKET_ERROR_CODES.has(error.code) ||
    UNAVAILABLE_SQLSTATE.test(error.code) ||
    CONNECTION_MESSAGE.test(error.message)
  );
}

/** Returns one line that tells the operator how to fix `error`, or null if it is not a set-up problem. */
export function describeDatabaseProblem(error) {
  if (isDatabaseUnavailable(error)) {
    return `Cannot reach PostgreSQL (${error.code ?? error.message}). Start it, or correct DATABASE_URL.`;
  }
  if (['28P01', '28000', '3D000'].includes(error.code)) {
    return `PostgreSQL refused the connection: ${error.message}. Correct DATABASE_URL.`;
  }
  if (error.code === 'ERR_INVALID_URL') {
    return 'DATABASE_URL is not a valid URL. Percent-encode characters such as # and / in its password.';
  }
  if (/\b(SSL|certificate)\b/.test(error.message)) {
    return `The TLS connection to PostgreSQL failed: ${error.message}. Correct sslmode or sslrootcert in DATABASE_URL.`;
  }
  // node-pg-migrate wraps this error and drops its code.
  const deniedPermission = /permission denied for .*/.exec(error.message);
  if (deniedPermission)
    return `PostgreSQL: ${deniedPermission[0]}. The role in DATABASE_URL must own the database.`;
  if (error.code === '42P01') {
    return 'The database schema is missing or out of date. Run: npm run migrate --prefix server';
  }
  return null;
}
