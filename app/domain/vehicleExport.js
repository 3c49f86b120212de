import Papa from 'papaparse';
import { sortVehiclesByPlate } from './plate.js';
import { splitIntoWords } from './textSearch.js';
import { findMonth } from './vehicleCsv/parseDate.js';
import { splitTerms } from './vehicleCsv/terms.js';
import { VOCABULARIES } from './vehicleCsv/vocabulary/index.js';
import { VEHICLE_FIELDS } from './vehicleFields.js';
import { toKilograms } from './weight.js';

// Without it, Excel reads the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';
const NUMBER_LIKE_PATTERN = /^([\d-]+(E-?\d+)?|\d+-?[AP]M?|TRUE|FALSE)$/;

/** Whether a spreadsheet would turn `plate` into a number, date or time: 012345, 12E34, 1-DEC-20. */
const isConvertedBySpreadsheets = (plate) => {
  const words = splitIntoWords(plate.replace(/\d/g, ' '));
  return (
    NUMBER_LIKE_PATTERN.test(plate) || (words.length === 1 && words[0].length >= 3 && findMonth(words[0]))
  );
};

const getFirstTerm = (termList) => splitTerms(termList)[0];

const toCells = (vehicle, { classes, fuels }) => ({
  ...vehicle,
  plate: isConvertedBySpreadsheets(vehicle.plate) ? `'${vehicle.plate}` : vehicle.plate,
  class: getFirstTerm(classes[vehicle.class]),
  euro_standard: `Euro ${vehicle.euro_standard}`,
  fuel: getFirstTerm(fuels[vehicle.fuel]),
  // Kilograms need no decimal separator; a German spreadsheet reads 7.5 as the 7th of May.
  gross_weight_t: `${toKilograms(vehicle.gross_weight_t)} kg`,
  engine_fuel: vehicle.engine_fuel && getFirstTerm(fuels[vehicle.engine_fuel]),
});

/** Returns the fleet as CSV text in `language`, which `parseVehicleCsv` reads back unchanged. */
export const formatVehicleCsv = (vehicles, language = 'en') => {
  const vocabulary = VOCABULARIES[language];
  const header = VEHICLE_FIELDS.map((field) => getFirstTerm(vocabulary.headers[field]));
  const rows = sortVehiclesByPlate(vehicles)
    .map((vehicle) => toCells(vehicle, vocabulary))
    .map((cells) => VEHICLE_FIELDS.map((field) => cells[field]));
  // Spreadsheets split on semicolons wherever the comma is the decimal separator.
  const delimiter = language === 'en' ? ',' : ';';
  return `${BYTE_ORDER_MARK}${Papa.unparse([header, ...rows], { delimiter, escapeFormulae: true })}\r\n`;
};
