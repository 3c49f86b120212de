import { useTranslation } from 'react-i18next';
import { useEditRunner } from '../../hooks/useEditRunner.js';
import { useEdits } from '../../hooks/useEdits.js';
import { useRecordDeletion } from '../../hooks/useRecordDeletion.js';

/** Saving and deleting. Each action resolves to whether it was done, and shows its own toast. */
export const useVehicleActions = () => {
  const { t } = useTranslation();
  const { saveRecord } = useEdits();
  const confirmAndDelete = useRecordDeletion('vehicles');
  const runEdit = useEditRunner();

  const saveVehicle = (vehicle) =>
    runEdit(() => saveRecord('vehicles', vehicle), t('vehicles.saved', { plate: vehicle.plate }));

  const deleteVehicle = ({ id, plate }) =>
    confirmAndDelete(id, {
      title: t('vehicles.delete.title', { plate }),
      message: t('vehicles.delete.message'),
      successMessage: t('vehicles.delete.done', { plate }),
    });

  return { saveVehicle, deleteVehicle };
};
