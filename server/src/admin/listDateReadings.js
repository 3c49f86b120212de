import { DateTime } from 'luxon';

// Luxon's `yy` token accepts two or four digits.
const UNAMBIGUOUS_FORMATS = [
  'yyyy-M-d',
  'yyyy/M/d',
  'yyyy.M.d',
  'yyyyMMdd',
  ...['d.M.', 'd MMM ', 'd MMMM ', 'd-MMM-', 'MMM d, ', 'MMMM d, '].map((prefix) => `${prefix}yy`),
];
const FORMATS_BY_ORDER = { dmy: ['d/M/yy', 'd-M-yy'], mdy: ['M/d/yy', 'M-d-yy'] };

/**
 * Returns each `YYYY-MM-DD` date that `text` can mean: none if it is no date, and two for
 * 03/04/2027 without `dateOrder`.
 * @param {string} text
 * @param {'dmy' | 'mdy'} [dateOrder]
 */
export function listDateReadings(text, dateOrder) {
  const orderedFormats = dateOrder ? FORMATS_BY_ORDER[dateOrder] : Object.values(FORMATS_BY_ORDER).flat();
  const readings = [...UNAMBIGUOUS_FORMATS, ...orderedFormats]
    .map((format) => DateTime.fromFormat(text, format, { locale: 'en', zone: 'utc' }).toISODate())
    .filter(Boolean);
  return [...new Set(readings)];
}
