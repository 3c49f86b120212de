import { useTranslation } from 'react-i18next';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '../../domain/vehicleCsv/readTable.js';
import { MAX_WEIGHT_T, MIN_WEIGHT_T } from '../../domain/weight.js';
import { useFormat } from '../../hooks/useFormat.js';

/** Returns a function that words an error of the file, a column or a row. */
export const useImportErrorText = () => {
  const { t } = useTranslation();
  const { formatNumber, formatWeight } = useFormat();

  return ({ code, field, value, row, other_row: otherRow }) =>
    t([`vehicleImport.error.${code}`, 'vehicleImport.error.file_unreadable'], {
      field: field && t(`vehicles.field.${field}`),
      value,
      row,
      otherRow,
      minWeight: formatWeight(MIN_WEIGHT_T),
      maxWeight: formatWeight(MAX_WEIGHT_T),
      maxRows: formatNumber(MAX_IMPORT_ROWS),
      maxMegabytes: MAX_IMPORT_BYTES / 2 ** 20,
    });
};
