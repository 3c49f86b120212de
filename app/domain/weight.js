export const MIN_WEIGHT_T = 0.5;
export const MAX_WEIGHT_T = 60;
/** A weight with no unit is in kilograms from this number up. */
const MIN_WEIGHT_KG = 500;

const TONNE_PATTERN = /^(t|to|tn|tm|ton(s|ne|nes|nen|y|e|eladas?|nellat[ae])?|tun[ay]?)$/;
const KILOGRAM_PATTERN = /^(kgs?|kilos?|[kc]h?ilogram[a-z]*)$/;
const POUND_PATTERN = /^(lbs?|pounds?)$/;
// The first group has no leading zero, so that 0.750 is a decimal fraction only.
const GROUPED_NUMBER_PATTERN = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const DECIMAL_NUMBER_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Returns `t`, `kg` or `lb` for a lower-case unit name of the app's languages, otherwise undefined. */
export const getWeightUnit = (word) => {
  if (TONNE_PATTERN.test(word)) return 't';
  if (KILOGRAM_PATTERN.test(word)) return 'kg';
  return POUND_PATTERN.test(word) ? 'lb' : undefined;
};

// Shifting the exponent keeps every digit, where multiplying would turn 1.005 t into 1004.9999999999999 kg.
const shiftDecimalPoint = (number, digitCount) => Number(`${number}e${digitCount}`);

/** Converts tonnes to kilograms without floating-point error. */
export const toKilograms = (weightTonnes) => shiftDecimalPoint(weightTonnes, 3);

/** Returns every number that `text` can mean, as decimal strings: "7.490" is 7490 or 7.49. */
const getNumberReadings = (text) => {
  const grouped = GROUPED_NUMBER_PATTERN.exec(text);
  return [
    grouped && `${grouped[1].replace(/\D/g, '')}.${grouped[3] ?? 0}`,
    DECIMAL_NUMBER_PATTERN.test(text) && text.replace(',', '.'),
  ].filter(Boolean);
};

/**
 * Parses a weight with a decimal comma or point, optional thousands separators and an optional unit.
 * It is never rounded, because 3.5 t and 7.5 t are legal thresholds. The two readings of "7.490" differ
 * by a factor of 1,000, so at most one weight is in range.
 * @param {string} text
 * @param {'t' | 'kg' | 'lb'} [defaultUnit] The unit of a number that names none.
 * @returns {import('./vehicleFields.js').ParseResult} tonnes, `weight_invalid` or `weight_out_of_range`
 */
export const parseWeight = (text, defaultUnit) => {
  const plainText = text
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    // French usage puts the unit at the decimal point: 3T5.
    .replace(/^(\d+)t(\d+)$/, '$1.$2t')
    // A spreadsheet's scientific format: 1.8E+01.
    .replace(/^\d(\.\d+)?e[+-]\d+$/, Number);
  const [, numberText = '', unitText] = /^([\d.,'’ ]*\d[.,]?) ?([a-z]+)?\.?$/.exec(plainText) ?? [];
  const unit = unitText ? getWeightUnit(unitText) : defaultUnit;
  const readings = getNumberReadings(numberText);
  if (readings.length === 0 || unit === 'lb' || (unitText && !unit)) return { error: 'weight_invalid' };

  const value = readings
    .map((reading) => {
      const isInKilograms = unit ? unit === 'kg' : Number(reading) >= MIN_WEIGHT_KG;
      return shiftDecimalPoint(reading, isInKilograms ? -3 : 0);
    })
    .find((weightTonnes) => weightTonnes >= MIN_WEIGHT_T && weightTonnes <= MAX_WEIGHT_T);
  return value === undefined ? { error: 'weight_out_of_range' } : { value };
};
