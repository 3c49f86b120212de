import pino from 'pino';

/**
 * Keeps an error's type, code and call stack. Its message is dropped, because PostgreSQL and SMTP
 * servers quote plates and email addresses in theirs.
 */
function serializeError(error) {
  const frames = String(error.stack)
    .replace(error.message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  const { code, constraint, responseCode } = error;
  return { type: error.constructor.name, code, constraint, responseCode, stack: frames.join('\n') };
}

/** Creates a JSON logger that writes to `destination` (default: stdout). Log errors as `{ err }`. */
export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
