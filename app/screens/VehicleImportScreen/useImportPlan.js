import { useMemo, useState } from 'react';
import { parseVehicleTable } from '../../domain/vehicleImport.js';
import { planVehicleImport } from '../../domain/vehicleImportPlan.js';
import { useAccess } from '../../hooks/useAccess.js';
import { useDays } from '../../hooks/useDays.js';
import { useRecords } from '../../hooks/useRecords.js';

const ACTION_ORDER = ['invalid', 'over_limit', 'skipped', 'update', 'create', 'unchanged'];

/** Plans the import of `table` against the current fleet and the user's choices. Problem rows come first. */
export const useImportPlan = (table) => {
  const fleet = useRecords('vehicles');
  const { vehicleLimit } = useAccess();
  const { today } = useDays();
  const [assignedColumns, setAssignedColumns] = useState({});
  const [dateOrder, setDateOrder] = useState(null);

  const plan = useMemo(() => {
    const { rows, columns, columnErrors } = parseVehicleTable(table, {
      fleet,
      assignedColumns,
      dateOrder,
      today,
    });
    const { rows: plannedRows, records, counts } = planVehicleImport({ rows, fleet, vehicleLimit });
    return {
      rows: ACTION_ORDER.flatMap((action) => plannedRows.filter((row) => row.action === action)),
      hasAmbiguousDates: rows.some(({ errors }) => errors.some(({ code }) => code === 'date_ambiguous')),
      records,
      counts,
      columns,
      columnErrors,
    };
  }, [table, fleet, assignedColumns, dateOrder, today, vehicleLimit]);

  const assignColumn = (field, columnIndex) =>
    setAssignedColumns((previousColumns) => ({
      ...Object.fromEntries(
        Object.entries(previousColumns).filter(([, index]) => index === null || index !== columnIndex),
      ),
      [field]: columnIndex,
    }));

  return { ...plan, assignColumn, dateOrder, setDateOrder };
};
