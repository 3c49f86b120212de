import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/FeedbackContext.jsx';

/**
 * Returns `runEdit(edit, successMessage)`, which awaits a write from `useEdits`, shows a toast either way,
 * and resolves to whether the edit is on disk.
 */
export const useEditRunner = () => {
  const { t } = useTranslation();
  const { showToast } = useFeedback();

  return async (edit, successMessage) => {
    try {
      await edit();
    } catch {
      showToast(t('vehicles.error.storage'), 'danger');
      return false;
    }
    showToast(successMessage);
    return true;
  };
};
