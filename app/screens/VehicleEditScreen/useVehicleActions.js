import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext.jsx';
import { useEditRunner } from '../../hooks/useEditRunner.js';
import { useEdits } from '../../hooks/useEdits.js';

/** Saving and deleting. Each action resolves to whether it was done, and shows its own toast. */
export const useVehicleActions = () => {
  const { t } = useTranslation();
  const { saveRecord, deleteRecord } = useEdits();
  const { askConfirmation } = useFeedback();
  const runEdit = useEditRunner();

  const saveVehicle = (vehicle) =>
    runEdit(() => saveRecord('vehicles', vehicle), t('vehicles.saved', { plate: vehicle.plate }));

  const deleteVehicle = async ({ id, plate }) => {
    const isConfirmed = await askConfirmation({
      icon: 'trash-outline',
      title: t('vehicles.delete.title', { plate }),
      message: t('vehicles.delete.message'),
      confirmTitle: t('common.delete'),
      isDestructive: true,
    });
    return isConfirmed && runEdit(() => deleteRecord('vehicles', id), t('vehicles.delete.done', { plate }));
  };

  return { saveVehicle, deleteVehicle };
};
