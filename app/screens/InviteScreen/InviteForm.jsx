import { useTranslation } from 'react-i18next';
import CodeField from '../../components/account/CodeField.jsx';
import EmailField from '../../components/account/EmailField.jsx';
import PasswordField from '../../components/account/PasswordField.jsx';
import RequestError from '../../components/account/RequestError.jsx';
import Button from '../../components/Button.jsx';
import { useRequestForm } from '../../hooks/useRequestForm.js';
import { useSession } from '../../hooks/useSession.js';

const InviteForm = ({ code, email }) => {
  const { t, i18n } = useTranslation();
  const { acceptInvite } = useSession();
  const form = useRequestForm({
    defaultValues: { code, email, password: '' },
    sendRequest: (values) => acceptInvite({ ...values, language: i18n.language }),
  });
  const getNextFieldProps = (name) => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(name),
  });
  return (
    <>
      <CodeField form={form} label={t('auth.invite.code')} {...getNextFieldProps('email')} />
      <EmailField control={form.control} {...getNextFieldProps('password')} />
      <PasswordField
        control={form.control}
        isNew
        hint={t('auth.invite.passwordHint')}
        onSubmitEditing={form.submit}
      />
      <RequestError code={form.errorCode === 'invalid_credentials' ? 'account_exists' : form.errorCode} />
      <Button title={t('auth.invite.accept')} isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
};

export default InviteForm;
