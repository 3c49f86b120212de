import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import FootNote from '../../components/FootNote.jsx';
import Screen from '../../components/Screen.jsx';
import ScrollBody from '../../components/ScrollBody.jsx';
import SearchField from '../../components/SearchField.jsx';
import { useAccess } from '../../hooks/useAccess.js';
import { useDataStore } from '../../hooks/useDataStore.js';
import { useRecords } from '../../hooks/useRecords.js';
import InviteSheet from './InviteSheet.jsx';
import MemberList from './MemberList.jsx';

const MIN_SEARCHABLE_COUNT = 10;

const DriverView = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.screen.Members')} hasMenu isWhite>
      <ScrollBody>
        <EmptyState icon="people" title={t('members.driver.title')} message={t('members.driver.message')} />
      </ScrollBody>
    </Screen>
  );
};

/** Member changes are not queued, so they need a connection as well as a contract that allows edits. */
const ManagerView = () => {
  const { t } = useTranslation();
  const { canManageMembers } = useAccess();
  const isOffline = useDataStore((state) => state.isOffline);
  const members = useRecords('members');
  const [query, setQuery] = useState('');
  const [isInviting, setIsInviting] = useState(false);
  const canChange = canManageMembers && !isOffline;
  const hasSearch = members.length >= MIN_SEARCHABLE_COUNT || query !== '';

  const footer = canChange ? (
    <Button icon="person-add-outline" title={t('members.invite.title')} onPress={() => setIsInviting(true)} />
  ) : (
    <FootNote
      icon="lock-closed-outline"
      text={t(canManageMembers ? 'members.needsConnection' : 'errors.contract_read_only')}
    />
  );

  return (
    <Screen
      title={t('common.screen.Members')}
      hasMenu
      headerContent={
        hasSearch && <SearchField placeholder={t('members.search')} value={query} onChangeText={setQuery} />
      }
      footer={footer}
    >
      <MemberList members={members} query={query} canChange={canChange} />
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
};

const MembersScreen = () => (useAccess().isManager ? <ManagerView /> : <DriverView />);

export default MembersScreen;
