import { applyFuelRules, parsePlate, REQUIRED_VEHICLE_FIELDS, VEHICLE_FIELDS } from '../vehicleFields.js';
import { isZeroEmission } from '../vehicleFilters.js';
import { parseWeight } from '../weight.js';
import { detectLanguage, getTitleUnit } from './columns.js';
import { parseCountry } from './parseCountry.js';
import { parseRegistrationDate } from './parseDate.js';
import { parseClass, parseEngineFuel, parseEuroStandard, parseFuel } from './parseTerms.js';
import { getCell } from './readTable.js';

const MAX_CELL_LENGTH = 100;
/** A heavier "Car" may be a coach, as in French, whatever the language of the titles. */
const MAX_CAR_WEIGHT_T = 7.5;
// What people and database exports put in a cell that has no value.
const NO_VALUE_PATTERN = /^([-–—?/]*|#?n\/a|null|none|k\. ?a\.)$/i;
// A column titled "Registration" can hold dates, which would normalise to valid plates.
const NUMERIC_DATE_PATTERN = /^(\d{1,2}\.\d{1,2}\.\d{4}|\d{4}-\d{2}-\d{2})$/;

const parsePlateCell = (text) =>
  NUMERIC_DATE_PATTERN.test(text) ? { error: 'plate_invalid' } : parsePlate(text);

/** Wraps a cell parser with a cache, because a column repeats few values. */
const createCellReader = (parseCell) => {
  const resultsByText = new Map();
  const readCell = (text) => {
    if (text.length > MAX_CELL_LENGTH) return { error: 'value_unknown' };
    return NO_VALUE_PATTERN.test(text) ? { value: null } : parseCell(text);
  };
  return (text) => {
    if (!resultsByText.has(text)) resultsByText.set(text, readCell(text));
    return resultsByText.get(text);
  };
};

const createCellParsers = ({ titles, columns, dateOrder, today }) => {
  const language = detectLanguage(titles);
  const weightUnit = getTitleUnit(titles[columns.gross_weight_t] ?? '');
  return {
    plate: parsePlateCell,
    class: (text) => parseClass(text, language),
    euro_standard: parseEuroStandard,
    fuel: (text) => parseFuel(text, language),
    gross_weight_t: (text) => parseWeight(text, weightUnit),
    first_registered_on: (text) => parseRegistrationDate(text, { dateOrder, today }),
    plate_country: parseCountry,
    engine_fuel: (text) => parseEngineFuel(text, language),
  };
};

/** An unquoted comma in a cell shifts the cells after it, and would cut a weight of 7,49 down to 7. */
const hasShiftedCells = (row, { titles, columns, delimiter }) => {
  if (row.cells.length <= titles.length) return false;
  const isWeightSplit =
    delimiter === ',' &&
    /^\d+$/.test(getCell(row, columns.gross_weight_t)) &&
    /^\d+( ?[a-z]+)?$/i.test(getCell(row, columns.gross_weight_t + 1));
  return isWeightSplit || row.cells.slice(titles.length).some((cell) => cell.trim() !== '');
};

/** Fills the fields that the row lacks from the fleet's vehicle with the same plate. */
const mergeWithKnownVehicle = (values, knownVehicle) => {
  const vehicle = { ...values };
  for (const field of knownVehicle ? VEHICLE_FIELDS : []) vehicle[field] ??= knownVehicle[field] ?? null;
  // The stored 0 of a zero-emission vehicle is no Euro standard that a combustion engine could inherit.
  if (knownVehicle && isZeroEmission(knownVehicle) && !isZeroEmission(vehicle)) {
    vehicle.euro_standard = values.euro_standard ?? null;
  }
  return applyFuelRules(vehicle);
};

/**
 * Returns a function from a table row to `{ number, plate, vehicle, errors }`. `vehicle` is null when the
 * row has errors.
 */
export const createRowParser = (options) => {
  const { columns, fleet } = options;
  const vehiclesByPlate = new Map(fleet.map((vehicle) => [vehicle.plate, vehicle]));
  const cellReaders = Object.entries(createCellParsers(options))
    .filter(([field]) => columns[field] !== null)
    .map(([field, parseCell]) => ({ field, readCell: createCellReader(parseCell) }));

  const readCells = (row) => {
    const values = {};
    const errors = [];
    for (const { field, readCell } of cellReaders) {
      const text = getCell(row, columns[field]);
      const { value, error } = readCell(text);
      if (error) errors.push({ code: error, row: row.number, field, value: text.slice(0, MAX_CELL_LENGTH) });
      else if (field === 'fuel' && value) Object.assign(values, value);
      else values[field] = value ?? values[field] ?? null;
    }
    // An electric drive beside a combustion engine is not zero-emission.
    if (values.fuel === 'electric' && values.engine_fuel) values.fuel = 'hybrid';
    const classText = values.class === 'car' ? getCell(row, columns.class) : '';
    if (/^car$/i.test(classText) && values.gross_weight_t > MAX_CAR_WEIGHT_T) {
      errors.push({ code: 'value_unknown', row: row.number, field: 'class', value: classText });
    }
    // Fleets write "ZE" or "electric" where a zero-emission vehicle has no Euro standard.
    const isIrrelevant = ({ field }) => field === 'euro_standard' && isZeroEmission(values);
    return { values, errors: errors.filter((error) => !isIrrelevant(error)) };
  };

  return (row) => {
    const { values, errors } = readCells(row);
    const result = { number: row.number, plate: values.plate ?? null, vehicle: null };
    if (hasShiftedCells(row, options))
      return { ...result, errors: [{ code: 'too_many_cells', row: row.number }] };
    if (values.class === 'trailer')
      return { ...result, errors: [{ code: 'trailer_skipped', row: row.number }] };

    const vehicle = mergeWithKnownVehicle(values, vehiclesByPlate.get(values.plate));
    for (const field of REQUIRED_VEHICLE_FIELDS) {
      if ((vehicle[field] ?? null) === null && !errors.some((error) => error.field === field)) {
        errors.push({ code: 'value_missing', row: row.number, field });
      }
    }
    return { ...result, vehicle: errors.length === 0 ? vehicle : null, errors };
  };
};
