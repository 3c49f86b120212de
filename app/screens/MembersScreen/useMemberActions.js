import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext.jsx';
import { useRuntime } from '../../context/RuntimeContext.jsx';
import { useContract } from '../../hooks/useContract.js';
import { useRequestRunner } from '../../hooks/useRequestRunner.js';

/** `getActions(member)` lists the `ActionSheet` actions of a member or invite. `busyId` is the one being changed. */
export const useMemberActions = () => {
  const { t } = useTranslation();
  const { memberService, sync } = useRuntime();
  const { askConfirmation, showToast } = useFeedback();
  const { runRequest } = useRequestRunner();
  const ownUserId = useContract()?.user_id;
  const [busyId, setBusyId] = useState(null);

  /** `name` selects the action's texts under `members.action`. */
  const buildAction = ({ name, icon, member, isDestructive = false, sendRequest }) => {
    const texts = t(`members.action.${name}`, { returnObjects: true, email: member.email });
    const runAction = async () => {
      const { question: title, consequence: message, confirm: confirmTitle } = texts;
      if (!(await askConfirmation({ icon, title, message, confirmTitle, isDestructive }))) return;
      setBusyId(member.id);
      // The list may be outdated after a refusal too, as when an invite has been accepted meanwhile.
      await sendRequest()
        .finally(sync)
        .finally(() => setBusyId(null));
      showToast(texts.done);
    };
    return {
      icon,
      title: texts.title,
      tone: isDestructive ? 'danger' : 'accent',
      onPress: () => runRequest(runAction),
    };
  };

  const getInviteActions = ({ id, email, role }) => [
    email && {
      name: 'resend',
      icon: 'mail-outline',
      sendRequest: () => memberService.createInvite({ email, role }),
    },
    {
      name: 'revoke',
      icon: 'close-circle-outline',
      isDestructive: true,
      sendRequest: () => memberService.revokeInvite(id),
    },
  ];

  const getMemberActions = ({ id, user_id, role }) => {
    const isOwn = user_id === ownUserId;
    const demotionName = isOwn ? 'stepDown' : 'demote';
    return [
      {
        name: role === 'driver' ? 'promote' : demotionName,
        icon: 'swap-vertical-outline',
        sendRequest: () => memberService.changeRole(id, role === 'driver' ? 'manager' : 'driver'),
      },
      {
        name: isOwn ? 'leave' : 'remove',
        icon: 'person-remove-outline',
        isDestructive: true,
        sendRequest: () => memberService.removeMember(id),
      },
    ];
  };

  const getActions = (member) =>
    (member.status === 'invited' ? getInviteActions(member) : getMemberActions(member))
      .filter(Boolean)
      .map((action) => buildAction({ ...action, member }));

  return { getActions, busyId };
};
