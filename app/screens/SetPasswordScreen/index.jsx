import { useTranslation } from 'react-i18next';
import FormIntro from '../../components/account/FormIntro.jsx';
import PasswordField from '../../components/account/PasswordField.jsx';
import RequestError from '../../components/account/RequestError.jsx';
import Button from '../../components/Button.jsx';
import FootNote from '../../components/FootNote.jsx';
import Screen from '../../components/Screen.jsx';
import ScrollBody from '../../components/ScrollBody.jsx';
import { useFeedback } from '../../context/FeedbackContext.jsx';
import { useContract } from '../../hooks/useContract.js';
import { useRequestForm } from '../../hooks/useRequestForm.js';
import { useSession } from '../../hooks/useSession.js';

const SetPasswordScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const contract = useContract();
  const { setPassword } = useSession();
  const { showToast } = useFeedback();
  const form = useRequestForm({
    defaultValues: { password: '' },
    sendRequest: async (values) => {
      await setPassword(values);
      showToast(t('auth.setPassword.saved'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  return (
    <Screen title={t('auth.setPassword.title')} isWhite>
      <ScrollBody>
        <FormIntro
          icon="key-outline"
          title={t('auth.setPassword.heading')}
          message={t('auth.setPassword.message', { email: contract?.email })}
        />
        <PasswordField
          control={form.control}
          isNew
          label={t('auth.setPassword.label')}
          hint={t('auth.setPassword.hint')}
          onSubmitEditing={form.submit}
        />
        <RequestError code={form.errorCode} />
        <Button title={t('auth.setPassword.save')} isBusy={form.isSubmitting} onPress={form.submit} />
        <FootNote text={t('auth.setPassword.otherSessions')} />
      </ScrollBody>
    </Screen>
  );
};

export default SetPasswordScreen;
