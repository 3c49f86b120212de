import { DateTime } from 'luxon';
import { listDateReadings } from '../admin/listDateReadings.js';

// Property names that European authorities and OpenStreetMap use, in lower case.
const NAME_KEYS = [
  'name',
  'nom',
  'nome',
  'nombre',
  'naam',
  'nam',
  'navn',
  'namn',
  'nazwa',
  'title',
  'zona',
  'municipio',
  'boundary',
];
const START_DATE_KEYS = ['date_debut', 'val_inizio', 'start_date', 'valid_from'];
const END_DATE_KEYS = ['aufhebung', 'date_fin', 'val_fine', 'end_date', 'valid_to'];

const TIME_PATTERN = /[T ]\d\d?:\d\d.*$/;

/** Returns the non-blank values under `keys`. The German federal file writes null as a space. */
function pickValues(properties, keys) {
  return Object.entries(properties ?? {})
    .filter(([key]) => keys.includes(key.toLowerCase()))
    .map(([, value]) => (typeof value === 'string' ? value.trim() : value))
    .filter(Boolean);
}

const pickTexts = (properties, keys) =>
  pickValues(properties, keys).filter((value) => typeof value === 'string');

/** Returns `YYYY-MM-DD`, undefined when the property is absent, or null when it is unreadable or ambiguous. */
function pickDate(properties, keys) {
  const [value] = pickValues(properties, keys);
  if (!value) return undefined;
  // ArcGIS exports dates as milliseconds since 1970.
  if (typeof value === 'number') return DateTime.fromMillis(value, { zone: 'utc' }).toISODate();
  const [date, otherDate] = listDateReadings(String(value).replace(TIME_PATTERN, ''));
  return date && !otherDate ? date : null;
}

/** Extracts what matching needs from a GeoJSON feature. The French national file names only a `publisher`. */
export function readFeatureProperties({ properties, publisher }) {
  const names = new Set([...pickTexts(properties, NAME_KEYS), ...pickTexts(publisher, NAME_KEYS)]);
  return {
    properties: properties ?? {},
    name: [...names].join(', '),
    country: pickTexts(properties, ['country']).find((text) => /^[A-Z]{2}$/.test(text)),
    startDate: pickDate(properties, START_DATE_KEYS),
    endDate: pickDate(properties, END_DATE_KEYS),
  };
}

/** Returns why the feature is not known to be in force on `date`, or undefined if it is. */
export function describeValidityProblem({ startDate, endDate }, date) {
  if (startDate === null || endDate === null)
    return 'has an unreadable or ambiguous date; write it as YYYY-MM-DD';
  if (endDate < date) return `ended on ${endDate}`;
  if (startDate > date) return `starts on ${startDate}`;
  return undefined;
}
