import { useTranslation } from 'react-i18next';
import FormIntro from '../../components/account/FormIntro.jsx';
import Banner from '../../components/Banner.jsx';
import Screen from '../../components/Screen.jsx';
import ScrollBody from '../../components/ScrollBody.jsx';
import { useContract } from '../../hooks/useContract.js';
import InviteForm from './InviteForm.jsx';

/** Route params: `code` from an opened link, and `email` as it was typed on Sign in. */
const InviteScreen = ({ route: { params = {} } }) => {
  const { t } = useTranslation();
  const contract = useContract();
  const isMember = Boolean(contract?.org_id);
  // A user has one membership, so only a signed-in user without one can accept under their own email.
  const ownEmail = isMember ? '' : contract?.email;
  return (
    <Screen title={t('auth.invite.title')} isWhite>
      <ScrollBody>
        <FormIntro
          icon="people-outline"
          title={t('auth.invite.heading')}
          message={t('auth.invite.message')}
        />
        {isMember && (
          <Banner
            tone="warning"
            icon="person"
            message={t('auth.invite.signedIn', {
              email: contract.email,
              organisation: contract.organisation_name,
            })}
          />
        )}
        <InviteForm key={params.code} code={params.code ?? ''} email={params.email ?? ownEmail ?? ''} />
      </ScrollBody>
    </Screen>
  );
};

export default InviteScreen;
