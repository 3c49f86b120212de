import { DateTime } from 'luxon';

/** Returns the calendar date in `timeZone` at `time`, in epoch milliseconds. */
export const getZonedDate = (time, timeZone) => DateTime.fromMillis(time, { zone: timeZone }).toISODate();

/**
 * Returns the epoch milliseconds of `alertTime` (`HH:mm`) on `date` in `timeZone`. A time that daylight
 * saving skips moves forward by the gap, and one that occurs twice is its first occurrence.
 */
export const getAlertInstant = (date, alertTime, timeZone) => {
  const occurrences = DateTime.fromISO(`${date}T${alertTime}`, { zone: timeZone }).getPossibleOffsets();
  return Math.min(...occurrences.map((occurrence) => occurrence.toMillis()));
};
