import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Column from '../../components/Column.jsx';
import DaySwitch from '../../components/DaySwitch.jsx';
import VerdictGroupList from '../../components/verdict/VerdictGroupList.jsx';
import VerdictRow from '../../components/verdict/VerdictRow.jsx';
import Row from '../../components/Row.jsx';
import SectionLabel from '../../components/SectionLabel.jsx';
import { spacing } from '../../constants/theme.js';
import { getRestrictedZones } from '../../domain/fleet/zoneAccess.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useOpenZone } from '../../hooks/useOpenZone.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useShownDay } from '../../hooks/useShownDay.js';
import { useVerdictLookup } from '../../hooks/useVerdictLookup.js';

/** The zones that `vehicle` may not simply enter, by verdict. `children` scroll above them. */
const RestrictedZoneList = ({ vehicle, children }) => {
  const { t } = useTranslation();
  const { formatCountry } = useFormat();
  const openZone = useOpenZone();
  const zones = useRecords('zones');
  const verdictLookup = useVerdictLookup();
  const [date, setDate] = useShownDay();

  const entries = useMemo(
    () =>
      getRestrictedZones({ vehicle, zones, date, verdictLookup })
        .map((entry) => ({ ...entry, id: entry.zone.id }))
        // A slug starts with the country code, so this groups the zones by country.
        .sort((first, second) => (first.zone.slug < second.zone.slug ? -1 : 1)),
    [vehicle, zones, date, verdictLookup],
  );

  const renderZone = ({ zone, verdict }) => (
    <VerdictRow
      name={zone.name}
      vehicle={vehicle}
      verdict={verdict}
      onPress={() => openZone(zone.id, date, vehicle.id)}
    >
      <Row gap={spacing.sm} align="baseline" canWrap style={styles.names}>
        <AppText weight="semiBold">{zone.name}</AppText>
        <AppText variant="caption">{formatCountry(zone.country)}</AppText>
      </Row>
    </VerdictRow>
  );

  return (
    <VerdictGroupList
      entries={entries}
      renderEntry={renderZone}
      formatCount={(count) => t('fleet.zoneCount', { count })}
      header={
        <Column>
          {children}
          <SectionLabel title={t('vehicles.detail.restrictedZones')} />
          <DaySwitch value={date} onChange={setDate} />
          <AppText variant="small">
            {t(
              entries.length > 0
                ? 'vehicles.detail.restrictedZonesHint'
                : 'vehicles.detail.noRestrictedZones',
            )}
          </AppText>
        </Column>
      }
    />
  );
};

const styles = StyleSheet.create({
  names: { rowGap: 0 },
});

export default RestrictedZoneList;
