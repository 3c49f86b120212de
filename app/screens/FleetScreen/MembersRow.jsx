import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow.jsx';
import RowGroup from '../../components/RowGroup.jsx';
import { useAccess } from '../../hooks/useAccess.js';
import { useRecords } from '../../hooks/useRecords.js';

/** The link to Members, with head counts on the tier that has it. */
const MembersRow = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasFeature } = useAccess();
  const members = useRecords('members');

  const countMembers = (status) => members.filter((member) => member.status === status).length;
  const counts = [
    t('fleet.members.active', { count: countMembers('active') }),
    countMembers('invited') > 0 && t('fleet.members.invited', { count: countMembers('invited') }),
  ];

  return (
    <RowGroup>
      <ListRow
        icon={hasFeature('members') ? 'people-outline' : 'lock-closed-outline'}
        title={t('common.screen.Members')}
        subtitle={hasFeature('members') ? counts.filter(Boolean).join(' · ') : t('fleet.members.locked')}
        onPress={() => navigation.navigate('Members')}
      />
    </RowGroup>
  );
};

export default MembersRow;
