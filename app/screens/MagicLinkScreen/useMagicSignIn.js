import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext.jsx';
import { useRuntime } from '../../context/RuntimeContext.jsx';
import { useSession } from '../../hooks/useSession.js';

/** Returns a function that signs in with `{ code }`. A mailed link is also the password reset, so it says so. */
export const useMagicSignIn = () => {
  const { t } = useTranslation();
  const { verifyMagicCode } = useSession();
  const { showToast } = useFeedback();
  const { getAccess } = useRuntime();
  return async ({ code }) => {
    await verifyMagicCode({ code });
    // A locked account has no Settings; its Contract screen offers Set password.
    if (getAccess().level !== 'locked') showToast(t('auth.magic.signedIn'));
  };
};
