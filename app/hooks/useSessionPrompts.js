import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/FeedbackContext.jsx';
import { useDataStore } from './useDataStore.js';
import { useRequestRunner } from './useRequestRunner.js';
import { useSession } from './useSession.js';

/** Signing out and deleting the account, each after a confirmation. Neither needs a complete cache. */
export const useSessionPrompts = () => {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  const { signOut, deleteAccount } = useSession();
  const { runRequest, isRunning } = useRequestRunner();
  const unsentEditCount = useDataStore((state) => state.pendingEditCount + state.refusedEdits.length);

  const promptSignOut = async () => {
    const hasUnsentEdits = unsentEditCount > 0;
    const isConfirmed = await askConfirmation({
      icon: 'log-out-outline',
      title: t('settings.signOut.title'),
      message: hasUnsentEdits
        ? t('settings.signOut.unsent', { count: unsentEditCount })
        : t('settings.signOut.message'),
      confirmTitle: t(hasUnsentEdits ? 'settings.signOut.discard' : 'settings.signOut.action'),
      isDestructive: hasUnsentEdits,
    });
    if (isConfirmed) await runRequest(signOut);
  };

  const promptAccountDeletion = async () => {
    const isConfirmed = await askConfirmation({
      icon: 'trash-outline',
      title: t('settings.deleteAccount.title'),
      message: t('settings.deleteAccount.message'),
      confirmTitle: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await runRequest(deleteAccount);
  };

  return { promptSignOut, promptAccountDeletion, isEndingSession: isRunning };
};
