import { toDateString } from './dates.js';
import { groupBy } from './groupBy.js';
import { findCandidateColumns } from './vehicleCsv/columns.js';
import { detectDateOrder } from './vehicleCsv/parseDate.js';
import { createRowParser } from './vehicleCsv/parseRow.js';
import { getCell, readTable } from './vehicleCsv/readTable.js';
import { createTermIndex, toTermKey } from './vehicleCsv/terms.js';
import { REQUIRED_VEHICLE_FIELDS, VEHICLE_FIELDS } from './vehicleFields.js';

/** @typedef {{ code: string, row?: number, field?: string, value?: string, other_row?: number }} ImportError */

const totalLabels = createTermIndex(({ totals }) => ({ total: totals }));

/** False for a totals row and for a note in an unused column. */
const isDataRow = (row, columns) => {
  if (columns.plate === null) return true;
  if (getCell(row, columns.class) || getCell(row, columns.fuel)) return true;
  const isTotalsRow = totalLabels.findValue(toTermKey(row.cells.find((cell) => cell.trim() !== '')));
  return !isTotalsRow && VEHICLE_FIELDS.some((field) => getCell(row, columns[field]));
};

/** Returns the column index of each field, or null. A column that the user assigned holds no other field. */
const assignColumns = (candidateColumns, assignedColumns) => {
  const assignedIndexes = Object.values(assignedColumns);
  const getDetectedColumn = (field) => {
    const indexes = candidateColumns[field].filter((index) => !assignedIndexes.includes(index));
    return indexes.length === 1 ? indexes[0] : null;
  };
  return {
    ...Object.fromEntries(VEHICLE_FIELDS.map((field) => [field, getDetectedColumn(field)])),
    ...assignedColumns,
  };
};

/** Of rows with one plate, the first is kept if they all agree. Otherwise none is: either may be right. */
const rejectDuplicates = (rows) => {
  const rowsByPlate = groupBy(
    rows.filter(({ plate, errors }) => plate && errors[0]?.code !== 'trailer_skipped'),
    ({ plate }) => plate,
  );
  for (const plateRows of rowsByPlate.values()) {
    if (plateRows.length === 1) continue;
    const doRowsAgree = new Set(plateRows.map(({ vehicle }) => JSON.stringify(vehicle))).size === 1;
    for (const row of plateRows.slice(doRowsAgree ? 1 : 0)) {
      const otherRow = plateRows.find((plateRow) => plateRow !== row);
      const code = doRowsAgree ? 'plate_repeated' : 'plate_conflict';
      row.errors.push({
        code,
        row: row.number,
        field: 'plate',
        value: row.plate,
        other_row: otherRow.number,
      });
      row.vehicle = null;
    }
  }
};

const findColumnErrors = ({ rows, columns, candidateColumns, assignedColumns }) =>
  VEHICLE_FIELDS.filter((field) => columns[field] === null).flatMap((field) => {
    if (candidateColumns[field].length > 1 && !(field in assignedColumns)) {
      return { code: 'column_ambiguous', field };
    }
    const isNeeded =
      REQUIRED_VEHICLE_FIELDS.includes(field) &&
      rows.some(({ errors }) => errors.some((error) => error.field === field));
    return isNeeded ? { code: 'column_missing', field } : [];
  });

/**
 * Reads the rows of a table from `readTable` as vehicles.
 * @param {object} table
 * @param {object} [options]
 * @param {object[]} [options.fleet] A row with a known plate keeps that vehicle's other fields.
 * @param {Record<string, number | null>} [options.assignedColumns] The user's choice of column, by field.
 * @param {'day_first' | 'month_first'} [options.dateOrder] The user's choice for ambiguous dates.
 * @param {string} [options.today]
 * @returns {{ columns: Record<string, number | null>, columnErrors: ImportError[],
 *   rows: { number: number, plate: string | null, vehicle: object | null, errors: ImportError[] }[] }}
 */
export const parseVehicleTable = (
  table,
  { fleet = [], assignedColumns = {}, dateOrder, today = toDateString(Date.now()) } = {},
) => {
  const candidateColumns = findCandidateColumns(table.titles);
  const columns = assignColumns(candidateColumns, assignedColumns);
  const parseRow = createRowParser({
    ...table,
    columns,
    fleet,
    today,
    dateOrder:
      dateOrder ?? detectDateOrder(table.rows.map((row) => getCell(row, columns.first_registered_on))),
  });

  const rows = table.rows.filter((row) => isDataRow(row, columns)).map(parseRow);
  rejectDuplicates(rows);
  return {
    columns,
    rows,
    columnErrors: findColumnErrors({ rows, columns, candidateColumns, assignedColumns }),
  };
};

/**
 * Reads a fleet from CSV text or pasted cells. Every row yields a vehicle or at least one error.
 * @param {string} text
 * @param {object} [options] As for `parseVehicleTable`.
 * @returns {{ vehicles: object[], errors: ImportError[] }}
 */
export const parseVehicleCsv = (text, options) => {
  const table = readTable(text);
  if (table.error) return { vehicles: [], errors: [table.error] };
  const { rows, columnErrors } = parseVehicleTable(table, options);
  return {
    vehicles: rows.flatMap(({ vehicle }) => vehicle ?? []),
    errors: [...columnErrors, ...rows.flatMap(({ errors }) => errors)],
  };
};
