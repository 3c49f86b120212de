import * as Haptics from 'expo-haptics';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import ConfirmDialog from '../components/ConfirmDialog.jsx';
import Toast from '../components/Toast.jsx';
import { OverlayProvider } from './OverlayContext.jsx';

const TOAST_DURATION_MS = 4000;

const hapticTypes = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  danger: Haptics.NotificationFeedbackType.Error,
};

const FeedbackContext = createContext(null);

export const FeedbackProvider = ({ children }) => {
  const [dialog, setDialog] = useState(null);
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    Haptics.notificationAsync(hapticTypes[toast.tone]);
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const feedback = useMemo(
    () => ({
      showToast: (message, tone = 'success') => setToast({ message, tone }),
      askConfirmation: (dialogProps) =>
        new Promise((resolve) => {
          const onAnswer = (isConfirmed) => {
            setDialog(null);
            resolve(isConfirmed);
          };
          setDialog({ ...dialogProps, onAnswer });
        }),
    }),
    [],
  );

  return (
    <FeedbackContext value={feedback}>
      <OverlayProvider>
        {children}
        {dialog && <ConfirmDialog {...dialog} />}
      </OverlayProvider>
      {toast && <Toast {...toast} />}
    </FeedbackContext>
  );
};

/** `showToast(message, tone)`, and `askConfirmation(dialogProps)`, which resolves to the user's answer. */
export const useFeedback = () => use(FeedbackContext);
