// Calendar dates are YYYY-MM-DD strings, which sort chronologically. The arithmetic is done at UTC
// midnight, where every day has 24 hours, and without luxon, which is too slow for loops on Hermes.

const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the date `dayCount` days after `date`; `dayCount` may be negative. */
export const addDays = (date, dayCount) =>
  new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);

/** Returns the number of days from `startDate` to `endDate`, negative when `endDate` is earlier. */
export const getDaysBetween = (startDate, endDate) =>
  (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;

/** Tests `date` against a range that includes both ends. A null end is unbounded. */
export const isDateInRange = (date, startDate, endDate) =>
  (!startDate || startDate <= date) && (!endDate || date <= endDate);

/** Returns 1 for Monday through 7 for Sunday. */
export const getIsoWeekday = (date) => new Date(date).getUTCDay() || 7;

/** Returns 1 for January through 12 for December. */
export const getMonth = (date) => Number(date.slice(5, 7));

/**
 * Returns the calendar date of `time` in the device's time zone.
 * @param {Date | number | string} time A Date, epoch milliseconds or an ISO timestamp.
 */
export const toDateString = (time) => {
  const localTime = new Date(time);
  return new Date(Date.UTC(localTime.getFullYear(), localTime.getMonth(), localTime.getDate()))
    .toISOString()
    .slice(0, 10);
};
