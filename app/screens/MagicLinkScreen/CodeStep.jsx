import { useTranslation } from 'react-i18next';
import CodeField from '../../components/account/CodeField.jsx';
import FormIntro from '../../components/account/FormIntro.jsx';
import RequestError from '../../components/account/RequestError.jsx';
import Button from '../../components/Button.jsx';
import FootNote from '../../components/FootNote.jsx';
import { useRequestForm } from '../../hooks/useRequestForm.js';
import { useMagicSignIn } from './useMagicSignIn.js';

/** Takes the mailed code. `email` is the address that was just mailed, or null if the user had a code. */
const CodeStep = ({ email, onRequestLink }) => {
  const { t } = useTranslation();
  const form = useRequestForm({ defaultValues: { code: '' }, sendRequest: useMagicSignIn() });
  return (
    <>
      <FormIntro
        icon="mail-open-outline"
        title={t('auth.magic.sentTitle')}
        message={email ? t('auth.magic.sentMessage', { email }) : t('auth.magic.codeMessage')}
      />
      <CodeField form={form} label={t('auth.magic.code')} enterKeyHint="go" onSubmitEditing={form.submit} />
      <RequestError code={form.errorCode} />
      <Button title={t('auth.signIn')} isBusy={form.isSubmitting} onPress={form.submit} />
      <Button variant="link" title={t('auth.magic.newLink')} onPress={onRequestLink} />
      <FootNote text={t('auth.magic.hint')} />
    </>
  );
};

export default CodeStep;
