import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmailField from '../../components/account/EmailField.jsx';
import PasswordField from '../../components/account/PasswordField.jsx';
import RequestError from '../../components/account/RequestError.jsx';
import Button from '../../components/Button.jsx';
import Column from '../../components/Column.jsx';
import { useRequestForm } from '../../hooks/useRequestForm.js';
import { useSession } from '../../hooks/useSession.js';

const SignInForm = ({ onFieldFocus }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { signInWithPassword } = useSession();
  const form = useRequestForm({
    defaultValues: { email: '', password: '' },
    sendRequest: signInWithPassword,
  });
  const openWithEmail = (routeName) => navigation.navigate(routeName, { email: form.getValues('email') });
  return (
    <Column>
      <EmailField
        control={form.control}
        enterKeyHint="next"
        submitBehavior="submit"
        onFocus={onFieldFocus}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} onFocus={onFieldFocus} onSubmitEditing={form.submit} />
      <RequestError code={form.errorCode} />
      <Button title={t('auth.signIn')} isBusy={form.isSubmitting} onPress={form.submit} />
      <Button
        variant="secondary"
        icon="link-outline"
        title={t('auth.emailMeLink')}
        onPress={() => openWithEmail('MagicLink')}
      />
      <Button
        variant="neutral"
        icon="key-outline"
        title={t('auth.haveInviteCode')}
        onPress={() => openWithEmail('Invite')}
      />
    </Column>
  );
};

export default SignInForm;
