const ERRORS = {
  invalid_request: [400, 'The request is invalid.'],
  invalid_code: [400, 'The code is unknown, used or expired.'],
  invite_email_mismatch: [400, 'The invite was sent to another email address.'],
  password_too_short: [400, 'password must have at least 8 characters.'],
  unauthenticated: [401, 'The bearer token is missing, unknown or expired.'],
  invalid_credentials: [401, 'The email or the password is wrong.'],
  contract_locked: [403, 'The organisation has no active contract.'],
  contract_read_only: [403, 'The contract is past due, so access is read-only.'],
  tier_required: [403, "The contract's tier does not include this feature."],
  role_required: [403, 'Only a manager may do this.'],
  vehicle_limit_reached: [403, "The tier's vehicle limit has been reached."],
  not_found: [404, 'The record or route does not exist.'],
  method_not_allowed: [405, 'The route does not accept this method.'],
  plate_taken: [409, 'Another vehicle of the organisation has this plate.'],
  last_manager: [409, 'The organisation must keep at least one manager.'],
  already_member: [409, 'The user already has an active membership.'],
  page_token_expired: [409, 'page_token is no longer valid. Start the sync again.'],
  payload_too_large: [413, 'The body is larger than 512 KB.'],
  unsupported_media_type: [415, 'The body must be application/json in UTF-8.'],
  rate_limited: [429, 'Too many requests. See the Retry-After header.'],
  internal_error: [500, 'The server failed.'],
  service_unavailable: [503, 'The database cannot be reached. Retry later.'],
  mail_unavailable: [503, 'The mail server did not accept the message.'],
};

/** A refusal from the catalogue above, sent as `{ error: { code, message, field } }`. */
export class HttpError extends Error {
  /**
   * @param {keyof ERRORS} code
   * @param {{ field?: string, message?: string, headers?: object, cause?: Error }} [details]
   */
  constructor(code, { field, message, headers = {}, cause } = {}) {
    const [status, defaultMessage] = ERRORS[code];
    super(message ?? defaultMessage, { cause });
    Object.assign(this, { status, code, field, headers });
  }
}

/** Returns an `invalid_request` error whose message is `<field> <requirement>`. */
export function createFieldError(field, requirement) {
  return new HttpError('invalid_request', { field, message: `${field} ${requirement}.` });
}
