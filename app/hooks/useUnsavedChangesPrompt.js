import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/FeedbackContext.jsx';

/**
 * Asks before the user leaves a screen that `hasUnsavedChanges`, unless `isActionAllowed` accepts the
 * navigation action.
 * Returns `allowLeaving`, to call after saving and before navigating away.
 */
export const useUnsavedChangesPrompt = (hasUnsavedChanges, isActionAllowed) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation } = useFeedback();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isLeavingAllowed.current ||
      isActionAllowed?.(data.action) ||
      (await askConfirmation({
        icon: 'create-outline',
        title: t('common.unsaved.title'),
        message: t('common.unsaved.message'),
        confirmTitle: t('common.unsaved.discard'),
        cancelTitle: t('common.unsaved.keep'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isLeavingAllowed.current = true;
  };
};
