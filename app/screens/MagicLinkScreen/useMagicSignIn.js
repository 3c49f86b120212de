import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext.jsx';
import { useSession } from '../../hooks/useSession.js';

/** Returns a function that signs in with `{ code }`. A mailed link is also the password reset, so it says so. */
export const useMagicSignIn = () => {
  const { t } = useTranslation();
  const { verifyMagicCode } = useSession();
  const { showToast } = useFeedback();
  return async ({ code }) => {
    await verifyMagicCode({ code });
    showToast(t('auth.magic.signedIn'));
  };
};
