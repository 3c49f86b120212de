import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import ActionSheet from '../../components/ActionSheet.jsx';
import AppText from '../../components/AppText.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import { scrollBodyProps } from '../../components/ScrollBody.jsx';
import SectionLabel from '../../components/SectionLabel.jsx';
import StatusBanners from '../../components/StatusBanners.jsx';
import SyncRefreshControl from '../../components/SyncRefreshControl.jsx';
import { useContract } from '../../hooks/useContract.js';
import MemberCard from './MemberCard.jsx';
import { useMemberActions } from './useMemberActions.js';
import { useMemberSections } from './useMemberSections.js';

const MemberList = ({ members, query, canChange }) => {
  const { t } = useTranslation();
  const ownUserId = useContract()?.user_id;
  const sections = useMemberSections(members, query);
  const { getActions, busyId } = useMemberActions();
  const [selectedMember, setSelectedMember] = useState(null);
  return (
    <>
      <SectionList
        {...scrollBodyProps}
        sections={sections}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <MemberCard
            member={item}
            isOwn={item.user_id === ownUserId}
            isBusy={item.id === busyId}
            onPress={canChange ? () => setSelectedMember(item) : undefined}
          />
        )}
        renderSectionHeader={({ section }) => (
          <SectionLabel
            title={t(`members.section.${section.key}`)}
            accessory={<AppText variant="caption">{section.data.length}</AppText>}
          />
        )}
        stickySectionHeadersEnabled={false}
        refreshControl={<SyncRefreshControl />}
        ListHeaderComponent={StatusBanners}
        ListEmptyComponent={<EmptyState icon="search" title={t('members.noMatch')} />}
        ListFooterComponent={
          members.length === 1 && (
            <EmptyState icon="people" title={t('members.alone.title')} message={t('members.alone.message')} />
          )
        }
      />
      {selectedMember && (
        <ActionSheet
          title={selectedMember.email ?? t('members.sharedCode')}
          actions={getActions(selectedMember)}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </>
  );
};

export default MemberList;
