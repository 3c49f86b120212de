import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.jsx';
import { useFeedback } from '../../context/FeedbackContext.jsx';
import { useRuntime } from '../../context/RuntimeContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useRequestRunner } from '../../hooks/useRequestRunner.js';
import { useSession } from '../../hooks/useSession.js';

const toastTones = { full: 'success', read_only: 'warning', locked: 'warning' };

const BillingPortalButton = () => {
  const { t } = useTranslation();
  const { contractService } = useServices();
  const openLink = useOpenLink();
  const { runRequest, isRunning } = useRequestRunner();
  const openPortal = async () => openLink(await contractService.getBillingPortalUrl());
  return (
    <Button
      icon="open-outline"
      role="link"
      title={t('contract.openPortal')}
      isBusy={isRunning}
      onPress={() => runRequest(openPortal)}
    />
  );
};

const ContractActions = ({ contract, state }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getAccess } = useRuntime();
  const { refreshContract } = useSession();
  const { showToast } = useFeedback();
  const { runRequest, isRunning } = useRequestRunner();

  const checkContract = async () => {
    await refreshContract();
    const { level } = getAccess();
    showToast(t(`contract.checked.${level}`), toastTones[level]);
  };

  if (state === 'removed') {
    return (
      <Button
        icon="key-outline"
        title={t('auth.haveInviteCode')}
        onPress={() => navigation.navigate('Invite')}
      />
    );
  }
  const hasPortal = Boolean(contract.billing_portal_url);
  return (
    <>
      {hasPortal && <BillingPortalButton />}
      <Button
        variant={hasPortal ? 'link' : 'primary'}
        icon="refresh"
        title={t('contract.checkAgain')}
        isBusy={isRunning}
        onPress={() => runRequest(checkContract)}
      />
    </>
  );
};

export default ContractActions;
