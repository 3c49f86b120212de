import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import ListRow from '../../components/ListRow.jsx';
import RowGroup from '../../components/RowGroup.jsx';
import { palette } from '../../constants/theme.js';
import { toDateString } from '../../domain/dates.js';
import { useDays } from '../../hooks/useDays.js';
import { useFormat } from '../../hooks/useFormat.js';

const roleIcons = { manager: 'shield-checkmark-outline', driver: 'person-outline' };

const useMemberRowProps = ({ status, role, email, expires_at }, isOwn) => {
  const { t } = useTranslation();
  const { formatShortDay } = useFormat();
  const { today } = useDays();
  const roleName = t(`common.role.${role}`);
  if (status === 'active') {
    return {
      icon: roleIcons[role],
      title: email,
      subtitle: isOwn ? `${roleName} · ${t('members.you')}` : roleName,
    };
  }

  const expiryDate = toDateString(expires_at);
  const isExpired = expiryDate < today;
  const validity = isExpired
    ? t('members.expired')
    : t('members.validUntil', { date: formatShortDay(expiryDate) });
  return {
    icon: email ? 'mail-outline' : 'key-outline',
    tone: isExpired ? 'warning' : 'neutral',
    title: email ?? t('members.sharedCode'),
    subtitle: `${roleName} · ${validity}`,
  };
};

/** A member or an open invite. Without `onPress` it is read-only. */
const MemberCard = ({ member, isOwn, isBusy, onPress }) => (
  <RowGroup>
    <ListRow
      {...useMemberRowProps(member, isOwn)}
      accessory={isBusy && <ActivityIndicator color={palette.accent} />}
      trailingIcon={isBusy ? null : 'ellipsis-vertical'}
      isDisabled={isBusy}
      onPress={onPress}
    />
  </RowGroup>
);

export default MemberCard;
