import { isDatabaseUnavailable } from '../database/errors.js';
import { createFieldError, HttpError } from './HttpError.js';

const CONSTRAINT_ERRORS = {
  vehicles_plate_unique: () => new HttpError('plate_taken', { field: 'plate' }),
  credentials_zone_exists: () => new HttpError('not_found', { field: 'zone_id' }),
  credentials_scheme_exists: () => new HttpError('not_found', { field: 'scheme_id' }),
  credentials_dates_ordered: () => createFieldError('valid_to', 'must not be before valid_from'),
  credentials_zone_or_scheme: () => createFieldError('scheme_id', 'must be null when zone_id is set'),
  trip_stops_order_unique: () => createFieldError('stops', 'must each have a different order'),
  watched_zones_zone_exists: () => new HttpError('not_found', { field: 'zone_id' }),
  alert_reads_notice_exists: () => new HttpError('not_found', { field: 'notice_id' }),
  members_one_active_per_user: () => new HttpError('already_member', { field: 'email' }),
  // Two requests raced to create the account, and the later one has not proven its password.
  users_email_key: () => new HttpError('invalid_credentials'),
};

const LIBRARY_ERRORS = {
  404: (error) => new HttpError('not_found', { cause: error }),
  405: (error) => new HttpError('method_not_allowed', { headers: error.headers }),
  413: () => new HttpError('payload_too_large', { field: 'body' }),
  415: () => new HttpError('unsupported_media_type', { field: 'body' }),
  400: (error) =>
    error.errors ? toFieldError(error.errors[0]) : createFieldError('body', 'is not valid JSON'),
};

function toFieldError({ path, message }) {
  const [, location, ...segments] = path.split('/');
  if (!['body', 'query', 'params'].includes(location))
    return createFieldError('url', `is invalid: ${message}`);
  return createFieldError(segments.join('.') || location, message);
}

function toHttpError(error) {
  if (error instanceof HttpError) return error;
  const translateError = CONSTRAINT_ERRORS[error.constraint] ?? LIBRARY_ERRORS[error.status];
  if (translateError) return translateError(error);
  return new HttpError(isDatabaseUnavailable(error) ? 'service_unavailable' : 'internal_error', {
    cause: error,
  });
}

/** Creates the Express error handler, which turns every failure into an error from the catalogue. */
export function createErrorHandler(logger) {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message, field, headers, cause } = toHttpError(error);
    if (status >= 500) logger.error({ err: cause }, code);
    response.locals.errorCode = code;
    return response.status(status).set(headers).json({ error: { code, message, field } });
  };
}
