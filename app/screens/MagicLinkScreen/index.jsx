import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen.jsx';
import ScrollBody from '../../components/ScrollBody.jsx';
import CodeStep from './CodeStep.jsx';
import OpenedLink from './OpenedLink.jsx';
import RequestStep from './RequestStep.jsx';

/** Route params: `code` from an opened link, or `email` as it was typed on Sign in. */
const MagicLinkScreen = ({ navigation, route: { params = {} } }) => {
  const { t } = useTranslation();
  const [sentEmail, setSentEmail] = useState(null);
  const [isEnteringCode, setIsEnteringCode] = useState(false);

  const showRequestStep = () => {
    setIsEnteringCode(false);
    navigation.setParams({ code: undefined });
  };

  const showCodeStep = (email) => {
    setSentEmail(email);
    setIsEnteringCode(true);
  };

  const renderStep = () => {
    if (params.code)
      return <OpenedLink key={params.code} code={params.code} onRequestLink={showRequestStep} />;
    if (isEnteringCode) return <CodeStep email={sentEmail} onRequestLink={showRequestStep} />;
    return (
      <RequestStep
        initialEmail={sentEmail ?? params.email ?? ''}
        onSent={showCodeStep}
        onEnterCode={() => showCodeStep(null)}
      />
    );
  };

  return (
    <Screen title={t('auth.magic.title')} isWhite>
      <ScrollBody>{renderStep()}</ScrollBody>
    </Screen>
  );
};

export default MagicLinkScreen;
