import { splitIntoWords } from '../textSearch.js';
import { ENGINE_FUELS } from '../vehicleFields.js';
import { createTermIndex, toTermKey } from './terms.js';

// Parsers of the cells that hold a term. Each returns a ParseResult whose error is `value_unknown`.

const classes = createTermIndex((vocabulary) => vocabulary.classes);
const fuels = createTermIndex((vocabulary) => vocabulary.fuels);
const hybrids = createTermIndex((vocabulary) => vocabulary.hybrids);

const ROMAN_NUMERALS = ['0', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii'];
// The standard, then its step or test procedure: "VI-D", "6d-TEMP-EVAP", "6 AR".
const EURO_STANDARD_PATTERN =
  /^(?:euro|eur|eu|e)? ?([0-7]|vii|vi|v|iv|iii|ii|i)(?:(?: step| stage| stufe)? ?[a-e][a-hj-uw-z]?)?(?: ?(?:temp|evap|isc|fcm|bis|eev))*$/;

const toResult = (value) => (value === undefined ? { error: 'value_unknown' } : { value });

/** Returns a vehicle class, or `trailer`. */
export const parseClass = (text, language) => {
  const wholeValue = classes.findValue(toTermKey(text), language);
  if (wholeValue) return { value: wholeValue };

  // A class may be followed by a body type ("Lkw Koffer"), except a car: a "car carrier" is a truck.
  const [firstValue, ...otherValues] = splitIntoWords(text).map((word) => classes.findValue(word, language));
  const isCertain = firstValue !== 'car' && otherValues.every((value) => !value || value === firstValue);
  return toResult(isCertain ? firstValue : undefined);
};

const combineFuels = (fuelSet) => {
  if (fuelSet.has(undefined) || fuelSet.size === 0) return undefined;
  if (fuelSet.size === 1) return { fuel: [...fuelSet][0] };
  // Badge schemes class a bi-fuel petrol vehicle by its gas.
  if (fuelSet.size === 2 && fuelSet.has('petrol') && fuelSet.has('gas')) return { fuel: 'gas' };

  const engineFuels = [...fuelSet].filter((fuel) => fuel !== 'hybrid' && fuel !== 'electric');
  if (engineFuels.length === 0) return { fuel: 'hybrid' };
  return engineFuels.length === 1 && ENGINE_FUELS.includes(engineFuels[0])
    ? { fuel: 'hybrid', engine_fuel: engineFuels[0] }
    : undefined;
};

/** Returns `{ fuel, engine_fuel? }`: "Diesel/Electric" is a hybrid with a diesel engine. */
export const parseFuel = (text, language) => {
  const key = toTermKey(text);
  const fuel = fuels.findValue(key, language);
  const engineFuel = hybrids.findValue(key, language);
  if (fuel && engineFuel) {
    // The code means different things in two countries, so only the file's language can decide.
    if (fuels.hasTerm(key, language)) return { value: { fuel } };
    if (!hybrids.hasTerm(key, language)) return toResult(undefined);
  }
  if (engineFuel) return { value: { fuel: 'hybrid', engine_fuel: engineFuel } };
  if (fuel) return { value: { fuel } };

  const words = splitIntoWords(text.replace(/plug.?in/i, 'plugin'));
  return toResult(combineFuels(new Set(words.map((word) => fuels.findValue(word, language)))));
};

/** Returns `diesel` or `petrol`. */
export const parseEngineFuel = (text, language) => {
  const fuel = fuels.findValue(toTermKey(text), language);
  return toResult(ENGINE_FUELS.includes(fuel) ? fuel : undefined);
};

/** Returns 0 to 7. EEV is Euro 5. */
export const parseEuroStandard = (text) => {
  const standardText = text
    // German papers append codes after a semicolon: "EURO6;W;PI/CI; M, N1 I".
    .split(';')[0]
    // A spreadsheet's number format ("6.0"), or a step of Euro 6 ("6.2").
    .replace(/(\d)[.,]0+$|(6)\.[1-4]$/, '$1$2');
  if (/^[-−]/.test(standardText)) return toResult(undefined);
  const words = splitIntoWords(standardText).join(' ');
  if (/^(euro )?eev( euro (5|v))?$/.test(words)) return { value: 5 };
  if (words === 'pre euro') return { value: 0 };
  // An electric vehicle, not "E" and a Roman five.
  if (words === 'ev') return toResult(undefined);

  const numeral = EURO_STANDARD_PATTERN.exec(words)?.[1];
  if (!numeral) return toResult(undefined);
  return { value: /\d/.test(numeral) ? Number(numeral) : ROMAN_NUMERALS.indexOf(numeral) };
};
