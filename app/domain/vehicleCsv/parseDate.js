import { splitIntoWords } from '../textSearch.js';
import { isValidRegistrationDate } from '../vehicleFields.js';
import { splitTerms, toTermKey } from './terms.js';
import { VOCABULARIES } from './vocabulary/index.js';

const TIME_SUFFIX_PATTERN = /[T, ]+\d{1,2}:\d{2}[\d:.]*\s?([AP]M|Z|UTC|[+-][\d:]+)?$/i;
const YEAR_FIRST_PATTERN = /^(\d{4})(?:[-/.] ?(\d{1,2})[-/.] ?(\d{1,2})\.?|(\d{2})(\d{2}))$/;
// With hyphens the year needs four digits: 21-05-14 can also start with the year.
const YEAR_LAST_PATTERN = /^(\d{1,2})([./-]) ?(\d{1,2})\2 ?(\d{4}|\d{2})(?: ?r\.?)?$/;
const NAMED_MONTH_PATTERN =
  /^(?:(\d{1,2})(?:st|nd|rd|th|er)? ([a-z]{3,})|([a-z]{3,}) (\d{1,2})(?:st|nd|rd|th)?) (\d{4}|\d{2})$/;

let monthNames;

/** Returns 1 to 12 for a lower-case month name or its abbreviation; undefined when unknown or ambiguous. */
export const findMonth = (word) => {
  monthNames ??= Object.values(VOCABULARIES).flatMap(({ months }) =>
    splitTerms(months).flatMap((names, index) =>
      names.split(' ').map((name) => ({ key: toTermKey(name), month: index + 1 })),
    ),
  );
  const months = new Set(monthNames.filter(({ key }) => key.startsWith(word)).map(({ month }) => month));
  return months.size === 1 ? [...months][0] : undefined;
};

const stripTime = (text) => text.replace(TIME_SUFFIX_PATTERN, '');

const matchYearLast = (text) => {
  const [, first, separator, second, year] = YEAR_LAST_PATTERN.exec(text) ?? [];
  if (!year || (separator === '-' && year.length === 2)) return null;
  return { first: Number(first), second: Number(second), separator, year };
};

/** Returns the order that a numeric date proves by having a number above 12, if it does. */
const getProvenOrder = ({ first, second }) => {
  if (first > 12 === second > 12) return undefined;
  return first > 12 ? 'day_first' : 'month_first';
};

/**
 * Returns the order of day and month that a column's dates prove: null when none does, and `mixed` when
 * they disagree.
 * @returns {'day_first' | 'month_first' | 'mixed' | null}
 */
export const detectDateOrder = (texts) => {
  const dates = [...new Set(texts)].map((text) => matchYearLast(stripTime(text))).filter(Boolean);
  const orders = [...new Set(dates.map(getProvenOrder))].filter(Boolean);
  return orders.length > 1 ? 'mixed' : (orders[0] ?? null);
};

const readYearLast = (date, dateOrder) => {
  // Dotted dates are day first in every one of the app's languages.
  const defaultOrder = date.separator === '.' || date.first === date.second ? 'day_first' : 'mixed';
  const order = getProvenOrder(date) ?? dateOrder ?? defaultOrder;
  if (order === 'mixed' && date.first !== date.second) return { isAmbiguous: true };
  const [day, month] = order === 'month_first' ? [date.second, date.first] : [date.first, date.second];
  return { year: date.year, month, day };
};

const readDateParts = (text, dateOrder) => {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirst)
    return { year: yearFirst[1], month: yearFirst[2] ?? yearFirst[4], day: yearFirst[3] ?? yearFirst[5] };
  const yearLast = matchYearLast(text);
  if (yearLast) return readYearLast(yearLast, dateOrder);
  const named = NAMED_MONTH_PATTERN.exec(
    splitIntoWords(text)
      .filter((word) => word !== 'de')
      .join(' '),
  );
  return named ? { year: named[5], month: findMonth(named[2] ?? named[3]), day: named[1] ?? named[4] } : {};
};

/** A registration is in the past, so a two-digit year is the latest one that is not in the future. */
const expandYear = (year, today) => {
  if (year.length === 4) return year;
  return `20${year}` <= today.slice(0, 4) ? `20${year}` : `19${year}`;
};

/**
 * Parses a first registration date. `dateOrder` decides dates such as 01/03/2012.
 * @returns {import('../vehicleFields.js').ParseResult} YYYY-MM-DD, `date_ambiguous`, `date_invalid` or
 *   `date_out_of_range`
 */
export const parseRegistrationDate = (text, { dateOrder, today }) => {
  const { year, month, day, isAmbiguous } = readDateParts(stripTime(text), dateOrder);
  if (isAmbiguous) return { error: 'date_ambiguous' };
  if (!month) return { error: 'date_invalid' };

  const date = [expandYear(year, today), month, day].map((part) => String(part).padStart(2, '0')).join('-');
  // Date rolls 30 February over into March, which changes the day.
  if (new Date(date).getUTCDate() !== Number(day)) return { error: 'date_invalid' };
  return isValidRegistrationDate(date, today) ? { value: date } : { error: 'date_out_of_range' };
};
