import { getCredentialKey } from './credentialState.js';

/** Returns the fields that make a credential one of `scheme` or, without a scheme, one for `zone` alone. */
export const toCredentialType = ({ scheme, zone }) => {
  if (scheme) return { kind: scheme.kind, scheme_id: scheme.id, zone_id: null };
  return zone?.required_credential
    ? { kind: zone.required_credential, scheme_id: null, zone_id: zone.id }
    : null;
};

/** Whether a null `validTo` (no expiry) or a date is on or after `validFrom`. */
export const isValidPeriod = (validFrom, validTo) => !validTo || validFrom <= validTo;

/** Whether one of a vehicle's `credentials` has the type of `candidate` and covers its whole period. */
export const isCredentialHeld = (credentials, candidate) =>
  credentials.some(
    (credential) =>
      getCredentialKey(credential) === getCredentialKey(candidate) &&
      credential.valid_from <= candidate.valid_from &&
      (!credential.valid_to || (Boolean(candidate.valid_to) && credential.valid_to >= candidate.valid_to)),
  );

/**
 * Whether `candidate` claims to be valid for life, although it is a registration, which usually lapses,
 * or one of `credentials` of its type expires.
 */
export const isExpiryLikelyMissing = (credentials, candidate) =>
  !candidate.valid_to &&
  (candidate.kind === 'registration' ||
    credentials.some(
      (credential) => credential.valid_to && getCredentialKey(credential) === getCredentialKey(candidate),
    ));
