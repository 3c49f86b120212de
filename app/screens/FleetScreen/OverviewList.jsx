import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.jsx';
import Banner from '../../components/Banner.jsx';
import Column from '../../components/Column.jsx';
import CollapsibleSectionList from '../../components/CollapsibleSectionList.jsx';
import ResultFootNotes from '../../components/verdict/ResultFootNotes.jsx';
import MetricRow from '../../components/MetricRow.jsx';
import SectionLabel from '../../components/SectionLabel.jsx';
import { tones } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';
import AccessLossCard from './AccessLossCard.jsx';
import CredentialTaskCard from './CredentialTaskCard.jsx';
import MembersRow from './MembersRow.jsx';
import ZoneAccessCard from './ZoneAccessCard.jsx';

const OverviewMetrics = ({ overview }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const metrics = [
    { label: t('common.screen.Vehicles'), value: formatNumber(overview.vehicles.length) },
    { label: t('fleet.zones'), value: formatNumber(overview.zoneSummaries.length) },
    {
      label: t('fleet.toDo'),
      value: formatNumber(overview.credentialTasks.length),
      color: overview.credentialTasks.length > 0 ? tones.warning.text : undefined,
    },
  ];
  return <MetricRow metrics={metrics} />;
};

/** Each section starts with its first few entries, so that the later sections are within reach. */
const OverviewList = ({ overview }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { zoneSummaries, credentialTasks, accessLosses } = overview;

  const noZonesBanner = (
    <Banner
      title={t('fleet.noZones.title')}
      message={t('fleet.noZones.message')}
      actionTitle={t('fleet.noZones.action')}
      onAction={() => navigation.navigate('Watchlist')}
    />
  );
  const hasZones = zoneSummaries.length > 0;
  const missingTasks = credentialTasks.filter(({ type }) => type === 'missing');
  const expiringTasks = credentialTasks.filter(({ type }) => type === 'expiring');
  const renderTask = ({ item }) => <CredentialTaskCard task={item} />;

  const sections = [
    {
      key: 'zones',
      title: t('fleet.whoMayEnter'),
      entries: zoneSummaries,
      keyExtractor: ({ zone }) => zone.id,
      renderItem: ({ item }) => <ZoneAccessCard summary={item} />,
      footer: !hasZones && noZonesBanner,
    },
    hasZones && {
      key: 'missing',
      title: t('fleet.missingCredentials'),
      entries: missingTasks,
      renderItem: renderTask,
      footer: missingTasks.length === 0 && (
        <AppText variant="small">{t('fleet.noMissingCredentials')}</AppText>
      ),
    },
    {
      key: 'expiring',
      title: t('fleet.expiringCredentials'),
      entries: expiringTasks,
      renderItem: renderTask,
      footer: expiringTasks.length === 0 && (
        <AppText variant="small">{t('fleet.noExpiringCredentials')}</AppText>
      ),
    },
    hasZones && {
      key: 'losses',
      title: t('fleet.comingUp'),
      entries: accessLosses,
      keyExtractor: ({ type, zone, date }) => [type, zone.id, date].join(),
      renderItem: ({ item }) => <AccessLossCard loss={item} />,
      footer: accessLosses.length === 0 && <AppText variant="small">{t('fleet.noLosses')}</AppText>,
    },
  ];

  return (
    <CollapsibleSectionList
      sections={sections.filter(Boolean)}
      renderSectionHeader={({ section }) => <SectionLabel title={section.title} />}
      header={<OverviewMetrics overview={overview} />}
      ListFooterComponent={
        <Column>
          <MembersRow />
          <ResultFootNotes />
        </Column>
      }
    />
  );
};

export default OverviewList;
