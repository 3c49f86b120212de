import { DateTime } from 'luxon';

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

/** Returns the non-blank strings under `keys`. The German federal file writes null as a space. */
function pickTexts(properties, keys) {
  return Object.entries(properties ?? {})
    .filter(([key, value]) => keys.includes(key.toLowerCase()) && typeof value === 'string' && value.trim())
    .map(([, value]) => value.trim());
}

/** Returns `YYYY-MM-DD`, undefined when the property is absent, or null when its format is ambiguous. */
function pickDate(properties, keys) {
  const [text] = pickTexts(properties, keys);
  if (!text) return undefined;
  const [datePart] = text.split(/[T ]/);
  const candidates = ['yyyy-M-d', 'yyyy/M/d', 'd.M.yyyy'].map((format) =>
    DateTime.fromFormat(datePart, format),
  );
  return candidates.find((date) => date.isValid)?.toISODate() ?? null;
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
    return 'has a start or end date that is not YYYY-MM-DD or DD.MM.YYYY';
  if (endDate < date) return `ended on ${endDate}`;
  if (startDate > date) return `starts on ${startDate}`;
  return undefined;
}
