import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/FeedbackContext.jsx';

/** Returns a function that opens a URL in the system browser. */
export const useOpenLink = () => {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  return (url) => Linking.openURL(url).catch(() => showToast(t('common.linkFailed'), 'danger'));
};
