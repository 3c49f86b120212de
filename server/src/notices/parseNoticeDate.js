import { DateTime } from 'luxon';

const UNAMBIGUOUS_FORMATS = [
  'yyyy-M-d',
  'yyyy/M/d',
  'yyyy.M.d',
  'yyyyMMdd',
  ...['d.M.', 'd MMM ', 'd MMMM ', 'd-MMM-', 'MMM d, ', 'MMMM d, '].map((prefix) => `${prefix}yy`),
];
const FORMATS_BY_ORDER = { dmy: ['d/M/yy', 'd-M-yy'], mdy: ['M/d/yy', 'M-d-yy'] };
/** Spreadsheets append midnight to a date cell that has a date-time format. */
const MIDNIGHT_SUFFIX = /[T ](0?0:00(:00(\.0+)?)?Z?|12:00(:00)? AM)$/i;

/**
 * Reads a date as a spreadsheet writes it. A date such as 03/04/2027 needs `dateOrder`.
 * @param {string} text
 * @param {'dmy' | 'mdy'} [dateOrder]
 * @returns {{ date?: string, problem?: string }} `date` is `YYYY-MM-DD`.
 */
export function parseNoticeDate(text, dateOrder) {
  const orderedFormats = dateOrder ? FORMATS_BY_ORDER[dateOrder] : Object.values(FORMATS_BY_ORDER).flat();
  const dateText = text.replace(MIDNIGHT_SUFFIX, '');
  // Luxon's `yy` token accepts two or four digits.
  const readings = [...UNAMBIGUOUS_FORMATS, ...orderedFormats]
    .map((format) => DateTime.fromFormat(dateText, format, { locale: 'en', zone: 'utc' }).toISODate())
    .filter(Boolean);
  const dates = [...new Set(readings)];
  if (dates.length === 1) return { date: dates[0] };
  if (dates.length === 0) return { problem: `"${text}" is not a date; write YYYY-MM-DD` };
  return { problem: `"${text}" could be ${dates.join(' or ')}; write YYYY-MM-DD, or pass --date-order` };
}
