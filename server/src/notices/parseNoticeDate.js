import { listDateReadings } from '../admin/listDateReadings.js';

/** Spreadsheets append midnight to a date cell that has a date-time format. */
const MIDNIGHT_SUFFIX = /[T ](0?0:00(:00(\.0+)?)?Z?|12:00(:00)? AM)$/i;

/**
 * Reads a date as a spreadsheet writes it. A date such as 03/04/2027 needs `dateOrder`.
 * @param {string} text
 * @param {'dmy' | 'mdy'} [dateOrder]
 * @returns {{ date?: string, problem?: string }} `date` is `YYYY-MM-DD`.
 */
export function parseNoticeDate(text, dateOrder) {
  const dates = listDateReadings(text.replace(MIDNIGHT_SUFFIX, ''), dateOrder);
  if (dates.length === 1) return { date: dates[0] };
  if (dates.length === 0) return { problem: `"${text}" is not a date; write YYYY-MM-DD` };
  return { problem: `"${text}" could be ${dates.join(' or ')}; write YYYY-MM-DD, or pass --date-order` };
}
