import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ModalSheet from '../../components/ModalSheet.jsx';
import { useFeedback } from '../../context/FeedbackContext.jsx';
import InviteCode from './InviteCode.jsx';
import InviteForm from './InviteForm.jsx';

const InviteSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const [codeInvite, setCodeInvite] = useState(null);

  const showInvite = (invite) => {
    if (invite.code) return setCodeInvite(invite);
    showToast(t('members.invite.sent', { email: invite.record.email }));
    return onClose();
  };

  return (
    <ModalSheet title={t(codeInvite ? 'auth.invite.code' : 'members.invite.title')} onClose={onClose}>
      {codeInvite ? <InviteCode invite={codeInvite} /> : <InviteForm onCreated={showInvite} />}
    </ModalSheet>
  );
};

export default InviteSheet;
