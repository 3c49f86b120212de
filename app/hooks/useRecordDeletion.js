import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/FeedbackContext.jsx';
import { useEditRunner } from './useEditRunner.js';
import { useEdits } from './useEdits.js';

/**
 * Returns `confirmAndDelete(id, { title, message, successMessage })` for the records of `collection`.
 * It resolves to whether the record was deleted.
 */
export const useRecordDeletion = (collection) => {
  const { t } = useTranslation();
  const { deleteRecord } = useEdits();
  const { askConfirmation } = useFeedback();
  const runEdit = useEditRunner();

  return async (id, { title, message, successMessage }) => {
    const isConfirmed = await askConfirmation({
      icon: 'trash-outline',
      title,
      message,
      confirmTitle: t('common.delete'),
      isDestructive: true,
    });
    return isConfirmed && runEdit(() => deleteRecord(collection, id), successMessage);
  };
};
