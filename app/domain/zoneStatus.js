import { isDateInRange } from './dates.js';

/** Tests whether `date` is within the zone's validity. */
export const isZoneInForce = (zone, date) => isDateInRange(date, zone.valid_from, zone.valid_to);

/** Tests whether `date` is one of the notice's days, whether or not the notice was lifted. */
export const doesNoticeCoverDate = (notice, date) =>
  isDateInRange(date, notice.effective_date, notice.effective_until ?? notice.effective_date);

/** Returns the notices that cover `date` and were not lifted. */
export const getActiveNotices = (notices, date) =>
  notices.filter((notice) => !notice.lifted_at && doesNoticeCoverDate(notice, date));

/**
 * Returns a zone's status on `date`, given its notices. It is independent of any vehicle.
 * @returns {'ban' | 'notice' | 'normal'}
 */
export const getZoneStatus = (notices, date) => {
  const activeNotices = getActiveNotices(notices, date);
  if (activeNotices.some((notice) => notice.severity === 'ban')) return 'ban';
  return activeNotices.length > 0 ? 'notice' : 'normal';
};
