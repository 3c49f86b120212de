import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmailField from '../../components/account/EmailField.jsx';
import RequestError from '../../components/account/RequestError.jsx';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import FormField from '../../components/FormField.jsx';
import SegmentedControl from '../../components/SegmentedControl.jsx';
import { useRuntime } from '../../context/RuntimeContext.jsx';
import { useRequestForm } from '../../hooks/useRequestForm.js';
import RoleField from './RoleField.jsx';

/** Creates an invite, and passes the server's `{ record, code, url }` to `onCreated`. */
const InviteForm = ({ onCreated }) => {
  const { t } = useTranslation();
  const { memberService, sync } = useRuntime();
  const [method, setMethod] = useState('email');
  const isByEmail = method === 'email';
  const form = useRequestForm({
    defaultValues: { email: '', role: 'driver' },
    sendRequest: async ({ email, role }) => {
      onCreated(await memberService.createInvite(isByEmail ? { email, role } : { role }));
      sync();
    },
  });
  return (
    <>
      <SegmentedControl
        label={t('members.invite.method')}
        options={['email', 'code'].map((value) => ({ value, title: t(`members.invite.by.${value}`) }))}
        value={method}
        onChange={setMethod}
      />
      {isByEmail ? (
        <EmailField control={form.control} autoComplete="off" textContentType="none" enterKeyHint="done" />
      ) : (
        <AppText variant="small">{t('members.invite.codeExplanation')}</AppText>
      )}
      <FormField component={RoleField} control={form.control} name="role" />
      <RequestError code={form.errorCode} />
      <Button
        icon={isByEmail ? 'paper-plane-outline' : 'key-outline'}
        title={t(`members.invite.submit.${method}`)}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
};

export default InviteForm;
