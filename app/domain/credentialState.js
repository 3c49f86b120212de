import { addDays, getDaysBetween, isDateInRange } from './dates.js';

const EXPIRY_WARNING_DAYS = 30;

/** The states that need the user's attention, most urgent first. */
const WARNING_STATES = ['expired', 'expiring', 'not_yet_valid'];

/** Returns a key that is equal for credentials of the same scheme or zone. */
export const getCredentialKey = ({ kind, scheme_id, zone_id }) => `${kind}:${scheme_id ?? zone_id ?? ''}`;

/** @returns {'valid' | 'expiring' | 'expired' | 'not_yet_valid'} */
export const getCredentialState = ({ valid_from, valid_to }, today) => {
  if (valid_from > today) return 'not_yet_valid';
  if (!valid_to) return 'valid';
  if (valid_to < today) return 'expired';
  return getDaysBetween(today, valid_to) <= EXPIRY_WARNING_DAYS ? 'expiring' : 'valid';
};

/** Whether another of the vehicle's `credentials` takes over from `credential` without a gap after today. */
const isSuperseded = (credential, credentials, today) => {
  const firstUncoveredDate =
    getCredentialState(credential, today) === 'expiring' ? addDays(credential.valid_to, 1) : today;
  return credentials.some(
    (other) =>
      other !== credential &&
      getCredentialKey(other) === getCredentialKey(credential) &&
      isDateInRange(firstUncoveredDate, other.valid_from, other.valid_to),
  );
};

/**
 * Returns those of one vehicle's credentials that need attention, most urgent first. One that has been
 * renewed does not.
 * @returns {{ credential: object, state: string }[]}
 */
export const getCredentialWarnings = (credentials, today) =>
  credentials
    .map((credential) => ({ credential, state: getCredentialState(credential, today) }))
    .filter(({ credential, state }) => state !== 'valid' && !isSuperseded(credential, credentials, today))
    .sort(
      (first, second) =>
        WARNING_STATES.indexOf(first.state) - WARNING_STATES.indexOf(second.state) ||
        Date.parse(first.credential.valid_to) - Date.parse(second.credential.valid_to),
    );
