import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext.jsx';
import { useEditRunner } from '../../hooks/useEditRunner.js';
import { useRefusedEdits } from '../../hooks/useRefusedEdits.js';

/** Retrying and discarding a list of refused edits. Discarding asks first, because no other copy exists. */
export const useRefusedEditActions = () => {
  const { t } = useTranslation();
  const queue = useRefusedEdits();
  const { askConfirmation } = useFeedback();
  const runEdit = useEditRunner();

  const retryEdits = (edits) =>
    runEdit(() => queue.retryEdits(edits.map(({ id }) => id)), t('notSaved.retried'));

  const discardEdits = async (edits) => {
    const count = edits.length;
    const hasVehicle = edits.some(({ collection }) => collection === 'vehicles');
    const isConfirmed = await askConfirmation({
      icon: 'trash-outline',
      title: t('notSaved.discardQuestion', { count }),
      message: t(hasVehicle ? 'notSaved.discardVehicleMessage' : 'notSaved.discardMessage'),
      confirmTitle: t('notSaved.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runEdit(() => queue.discardEdits(edits.map(({ id }) => id)), t('notSaved.discarded', { count }));
  };

  return { retryEdits, discardEdits };
};
