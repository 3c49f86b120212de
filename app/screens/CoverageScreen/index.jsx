import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner.jsx';
import DataAgeLabel from '../../components/DataAgeLabel.jsx';
import Disclaimer from '../../components/Disclaimer.jsx';
import FootNote from '../../components/FootNote.jsx';
import ListRow from '../../components/ListRow.jsx';
import MetricRow from '../../components/MetricRow.jsx';
import RowGroup from '../../components/RowGroup.jsx';
import Screen from '../../components/Screen.jsx';
import ScrollBody from '../../components/ScrollBody.jsx';
import SectionLabel from '../../components/SectionLabel.jsx';
import CountryRow from './CountryRow.jsx';
import { useCoverage } from './useCoverage.js';

const gapIcons = {
  limitedTraffic: 'videocam-outline',
  smallZones: 'location-outline',
  tolls: 'cash-outline',
  weekendBans: 'calendar-outline',
  localLimits: 'truck',
};

/** The gaps come before the countries, because a zone that is missing reads as "no restriction". */
const CoverageScreen = () => {
  const { t } = useTranslation();
  const { zoneCount, approximateCount, countries } = useCoverage();
  return (
    <Screen title={t('coverage.title')}>
      <ScrollBody>
        <MetricRow
          metrics={[
            { label: t('coverage.zonesInForce'), value: zoneCount },
            { label: t('coverage.countries'), value: countries.length },
          ]}
        />
        <Banner
          tone="warning"
          icon="warning"
          title={t('coverage.warningTitle')}
          message={t('coverage.warningMessage')}
        />
        <SectionLabel title={t('coverage.notCovered')} />
        <RowGroup>
          {Object.entries(gapIcons).map(([gap, icon]) => (
            <ListRow key={gap} icon={icon} tone="neutral" title={t(`coverage.gap.${gap}`)} />
          ))}
        </RowGroup>
        {countries.length > 0 && (
          <>
            <SectionLabel title={t('coverage.byCountry')} />
            <RowGroup>
              {countries.map((country) => (
                <CountryRow key={country.code} country={country} />
              ))}
            </RowGroup>
          </>
        )}
        {approximateCount > 0 && (
          <FootNote icon="shapes-outline" text={t('coverage.approximate', { count: approximateCount })} />
        )}
        <DataAgeLabel />
        <Disclaimer />
      </ScrollBody>
    </Screen>
  );
};

export default CoverageScreen;
