import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import OpenMapButton from '../../components/alerts/OpenMapButton.jsx';
import Column from '../../components/Column.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import ResultFootNotes from '../../components/verdict/ResultFootNotes.jsx';
import FootNote from '../../components/FootNote.jsx';
import Screen from '../../components/Screen.jsx';
import ScrollBody from '../../components/ScrollBody.jsx';
import SectionLabel from '../../components/SectionLabel.jsx';
import StatusBanners from '../../components/StatusBanners.jsx';
import { getSyncedListProps } from '../../components/syncedListProps.jsx';
import { spacing } from '../../constants/theme.js';
import { useAreNoticesKnown } from '../../hooks/useAreNoticesKnown.js';
import { useDays } from '../../hooks/useDays.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRelevantZones } from '../../hooks/useRelevantZones.js';
import WatchlistRow from './WatchlistRow.jsx';

const getEntryKey = ({ zone }) => zone.id;
const renderEntry = ({ item }) => <WatchlistRow zone={item.zone} />;
const renderSectionHeader = ({ section }) => (
  <Column gap={spacing.sm}>
    <SectionLabel title={section.title} />
    {section.note && <FootNote text={section.note} />}
  </Column>
);

const WatchlistScreen = () => {
  const { t } = useTranslation();
  const { compareTexts, formatDay } = useFormat();
  const { tomorrow } = useDays();
  const isTomorrowKnown = useAreNoticesKnown(tomorrow);
  const relevantZones = useRelevantZones();
  const entries = useMemo(
    () =>
      [...relevantZones.values()].sort((first, second) => compareTexts(first.zone.name, second.zone.name)),
    [relevantZones, compareTexts],
  );

  if (entries.length === 0) {
    return (
      <Screen title={t('alerts.watchlist.title')}>
        <ScrollBody>
          <StatusBanners />
          <EmptyState
            icon="eye-outline"
            title={t('alerts.watchlist.emptyTitle')}
            message={t('alerts.watchlist.emptyMessage')}
          >
            <OpenMapButton />
          </EmptyState>
        </ScrollBody>
      </Screen>
    );
  }

  const sections = [
    {
      key: 'watched',
      title: t('alerts.watchlist.watched'),
      data: entries.filter(({ isWatched }) => isWatched),
    },
    {
      key: 'trips',
      title: t('alerts.watchlist.fromTrips'),
      note: t('alerts.watchlist.fromTripsNote'),
      data: entries.filter(({ isWatched }) => !isWatched),
    },
  ].filter(({ data }) => data.length > 0);

  const header = (
    <Column gap={spacing.sm}>
      <FootNote
        icon="calendar-outline"
        text={t('alerts.watchlist.statusDay', { date: formatDay(tomorrow) })}
      />
      {!isTomorrowKnown && <FootNote icon="hourglass-outline" text={t('alerts.moreMayCome')} />}
    </Column>
  );

  return (
    <Screen title={t('alerts.watchlist.title')} footer={<OpenMapButton />}>
      <SectionList
        {...getSyncedListProps(header)}
        sections={sections}
        keyExtractor={getEntryKey}
        renderItem={renderEntry}
        renderSectionHeader={renderSectionHeader}
        stickySectionHeadersEnabled={false}
        ListFooterComponent={<ResultFootNotes />}
      />
    </Screen>
  );
};

export default WatchlistScreen;
