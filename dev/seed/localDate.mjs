import { getUtcDate } from '../../server/src/contracts/access.js';

/** Returns this machine's date plus `dayOffset` days, which is what the preview calls today and tomorrow. */
export function getLocalDate(dayOffset = 0) {
  return getUtcDate(Date.now() - new Date().getTimezoneOffset() * 60_000, dayOffset);
}
