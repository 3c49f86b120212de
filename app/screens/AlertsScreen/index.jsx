import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import PermissionBanner from '../../components/alerts/PermissionBanner.jsx';
import AppText from '../../components/AppText.jsx';
import IconButton from '../../components/IconButton.jsx';
import Screen from '../../components/Screen.jsx';
import ScrollBody from '../../components/ScrollBody.jsx';
import SectionLabel from '../../components/SectionLabel.jsx';
import StatusBanners from '../../components/StatusBanners.jsx';
import { getSyncedListProps } from '../../components/syncedListProps.jsx';
import SyncRefreshControl from '../../components/SyncRefreshControl.jsx';
import { palette } from '../../constants/theme.js';
import { useAlerts } from '../../hooks/useAlerts.js';
import { useDays } from '../../hooks/useDays.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen.js';
import { useSortedVehicles } from '../../hooks/useSortedVehicles.js';
import AlertCard from './AlertCard.jsx';
import AlertsFooter from './AlertsFooter.jsx';
import CountryChips from './CountryChips.jsx';
import NoRestrictions from './NoRestrictions.jsx';
import ReadLink from './ReadLink.jsx';
import { useMarkRead } from './useMarkRead.js';

/** One screen of cards. Each card tests the whole fleet when it mounts. */
const INITIAL_ROW_COUNT = 6;

const isUnread = (alert) => alert.isUnread;
const getAlertKey = ({ notice }) => notice.id;

const DayLabel = ({ date, alerts }) => {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  const count = alerts.filter(isUnread).length;
  const accessory = count > 0 && (
    <AppText variant="small" weight="semiBold" color={palette.accent}>
      {t('common.unreadCount', { count })}
    </AppText>
  );
  return <SectionLabel title={formatRelativeDay(date)} accessory={accessory} />;
};

const AlertsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { today, tomorrow } = useDays();
  const isCompact = useIsCompactScreen();
  const alerts = useAlerts();
  const vehicles = useSortedVehicles();
  const markRead = useMarkRead();
  const [chosenCountry, setChosenCountry] = useState(null);

  const countries = [...new Set(alerts.map(({ zone }) => zone.country))];
  // The chosen country's last alert may have expired.
  const country = countries.includes(chosenCountry) ? chosenCountry : null;
  const shownAlerts = country ? alerts.filter(({ zone }) => zone.country === country) : alerts;
  const hasAlertsTomorrow = alerts.some(({ date }) => date === tomorrow);
  const sections = [tomorrow, today]
    .map((date) => ({ key: date, data: shownAlerts.filter((alert) => alert.date === date) }))
    .filter(({ key, data }) => data.length > 0 || (key === tomorrow && !hasAlertsTomorrow));

  const hasUnread = shownAlerts.some(isUnread);
  const markAllProps = { label: t('alerts.markAllRead'), onPress: () => markRead(shownAlerts) };

  return (
    <Screen
      title={t('common.screen.Alerts')}
      hasMenu
      actions={
        <>
          {isCompact && hasUnread && (
            <IconButton icon="mail-open-outline" color={palette.accent} {...markAllProps} />
          )}
          <IconButton
            icon="eye-outline"
            label={t('alerts.watchlist.title')}
            onPress={() => navigation.navigate('Watchlist')}
          />
        </>
      }
      accessory={hasUnread && <ReadLink title={t('alerts.markAllRead')} {...markAllProps} />}
      headerContent={
        countries.length > 1 && (
          <CountryChips countries={countries} value={country} onChange={setChosenCountry} />
        )
      }
    >
      {alerts.length === 0 ? (
        <ScrollBody refreshControl={<SyncRefreshControl />}>
          <StatusBanners />
          <PermissionBanner />
          <NoRestrictions isFullScreen />
          <AlertsFooter />
        </ScrollBody>
      ) : (
        <SectionList
          {...getSyncedListProps(<PermissionBanner />)}
          sections={sections}
          keyExtractor={getAlertKey}
          renderItem={({ item }) => <AlertCard alert={item} vehicles={vehicles} onMarkRead={markRead} />}
          renderSectionHeader={({ section }) => <DayLabel date={section.key} alerts={section.data} />}
          renderSectionFooter={({ section }) => (section.data.length === 0 ? <NoRestrictions /> : null)}
          stickySectionHeadersEnabled={false}
          initialNumToRender={INITIAL_ROW_COUNT}
          ListFooterComponent={<AlertsFooter hasAlertsTomorrow={hasAlertsTomorrow} />}
        />
      )}
    </Screen>
  );
};

export default AlertsScreen;
