import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import Button from '../../components/Button.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import { palette } from '../../constants/theme.js';
import { useContract } from '../../hooks/useContract.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useMagicSignIn } from './useMagicSignIn.js';

// A link that a mail client has truncated or altered is refused as `invalid_request`.
const UNUSABLE_LINK_CODES = ['invalid_code', 'invalid_request'];

/** Signs in with the `code` of an opened link. A signed-in user is asked first: it may be another account's. */
const OpenedLink = ({ code, onRequestLink }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contract = useContract();
  const signIn = useMagicSignIn();
  const getErrorMessage = useErrorMessage();
  const [isConfirmed, setIsConfirmed] = useState(contract === null);
  const [error, setError] = useState(null);

  const isVerifying = isConfirmed && error === null;
  const verifyCode = useEffectEvent(() => signIn({ code }).catch(setError));
  useEffect(() => {
    if (isVerifying) verifyCode();
  }, [isVerifying]);

  const stayButton = <Button title={t('auth.magic.stay')} onPress={() => navigation.goBack()} />;

  if (isVerifying) {
    return (
      <EmptyState icon="link" title={t('auth.magic.verifying')}>
        <ActivityIndicator color={palette.accent} />
      </EmptyState>
    );
  }
  if (!isConfirmed) {
    return (
      <EmptyState
        icon="person"
        title={t('auth.magic.signedInTitle')}
        message={t('auth.magic.signedInMessage', { email: contract?.email })}
      >
        {stayButton}
        <Button variant="secondary" title={t('auth.magic.useLink')} onPress={() => setIsConfirmed(true)} />
      </EmptyState>
    );
  }
  if (UNUSABLE_LINK_CODES.includes(error.code)) {
    return (
      <EmptyState
        icon="time"
        tone="warning"
        title={t('auth.magic.expiredTitle')}
        message={t('auth.magic.expiredMessage')}
      >
        {contract ? stayButton : <Button title={t('auth.magic.newLink')} onPress={onRequestLink} />}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="cloud-offline"
      tone="neutral"
      title={t('auth.magic.failedTitle')}
      message={getErrorMessage(error)}
    >
      <Button title={t('common.tryAgain')} onPress={() => setError(null)} />
    </EmptyState>
  );
};

export default OpenedLink;
