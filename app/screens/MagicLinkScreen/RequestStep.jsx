import { useTranslation } from 'react-i18next';
import EmailField from '../../components/account/EmailField.jsx';
import FormIntro from '../../components/account/FormIntro.jsx';
import RequestError from '../../components/account/RequestError.jsx';
import Button from '../../components/Button.jsx';
import { useRequestForm } from '../../hooks/useRequestForm.js';
import { useSession } from '../../hooks/useSession.js';

const RequestStep = ({ initialEmail, onSent, onEnterCode }) => {
  const { t } = useTranslation();
  const { requestMagicLink } = useSession();
  const form = useRequestForm({
    defaultValues: { email: initialEmail },
    sendRequest: async ({ email }) => {
      await requestMagicLink({ email });
      onSent(email);
    },
  });
  return (
    <>
      <FormIntro
        icon="link-outline"
        title={t('auth.magic.requestTitle')}
        message={t('auth.magic.requestMessage')}
      />
      <EmailField control={form.control} enterKeyHint="send" onSubmitEditing={form.submit} />
      <RequestError code={form.errorCode} />
      <Button title={t('auth.magic.send')} isBusy={form.isSubmitting} onPress={form.submit} />
      <Button variant="link" title={t('auth.magic.haveCode')} onPress={onEnterCode} />
    </>
  );
};

export default RequestStep;
