import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import Screen from '../../components/Screen.jsx';
import ScrollBody from '../../components/ScrollBody.jsx';
import SearchField from '../../components/SearchField.jsx';
import SectionLabel from '../../components/SectionLabel.jsx';
import StatusBanners from '../../components/StatusBanners.jsx';
import { getSyncedListProps } from '../../components/syncedListProps.jsx';
import SyncRefreshControl from '../../components/SyncRefreshControl.jsx';
import ResultFootNotes from '../../components/verdict/ResultFootNotes.jsx';
import { palette } from '../../constants/theme.js';
import { createTripSearch, splitTripsByDay } from '../../domain/trips/tripList.js';
import { useDays } from '../../hooks/useDays.js';
import { useRecords } from '../../hooks/useRecords.js';
import TripCard from './TripCard.jsx';

const MIN_SEARCHABLE_COUNT = 8;
/** One screen of cards. Each card runs its own check when it mounts. */
const INITIAL_ROW_COUNT = 6;

const renderTrip = ({ item }) => <TripCard trip={item} />;

const TripsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { today } = useDays();
  const trips = useRecords('trips');
  const vehicles = useRecords('vehicles');
  const [query, setQuery] = useState('');

  const searchTrips = useMemo(() => createTripSearch(trips, vehicles), [trips, vehicles]);
  const { upcomingTrips, pastTrips } = useMemo(
    () => splitTripsByDay(searchTrips(query), today),
    [searchTrips, query, today],
  );
  const sections = [
    { key: 'upcoming', title: t('trips.upcoming'), data: upcomingTrips },
    { key: 'past', title: t('trips.past'), data: pastTrips },
  ].filter(({ data }) => data.length > 0);

  const startCheck = () => {
    // The search would hide the trip that is saved next.
    setQuery('');
    navigation.navigate('Check');
  };
  const checkButton = <Button icon="navigate" title={t('common.screen.Check')} onPress={startCheck} />;

  if (trips.length === 0) {
    return (
      <Screen title={t('common.screen.Trips')} hasMenu>
        <ScrollBody refreshControl={<SyncRefreshControl />}>
          <StatusBanners />
          <EmptyState icon="navigate" title={t('trips.emptyTitle')} message={t('trips.emptyMessage')}>
            {checkButton}
          </EmptyState>
        </ScrollBody>
      </Screen>
    );
  }

  const hasSearch = trips.length >= MIN_SEARCHABLE_COUNT || query !== '';
  return (
    <Screen
      title={t('common.screen.Trips')}
      hasMenu
      accessory={
        <AppText color={palette.textSecondary}>{t('trips.savedCount', { count: trips.length })}</AppText>
      }
      headerContent={
        hasSearch && <SearchField placeholder={t('trips.search')} value={query} onChangeText={setQuery} />
      }
      footer={checkButton}
    >
      <SectionList
        {...getSyncedListProps()}
        sections={sections}
        renderItem={renderTrip}
        renderSectionHeader={({ section }) => <SectionLabel title={section.title} />}
        stickySectionHeadersEnabled={false}
        initialNumToRender={INITIAL_ROW_COUNT}
        ListEmptyComponent={<EmptyState icon="search" tone="neutral" title={t('trips.noMatch')} />}
        ListFooterComponent={ResultFootNotes}
      />
    </Screen>
  );
};

export default TripsScreen;
