import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.jsx';
import Column from '../../components/Column.jsx';
import DaySwitch from '../../components/DaySwitch.jsx';
import VerdictGroupList from '../../components/fleet/VerdictGroupList.jsx';
import VerdictRow from '../../components/fleet/VerdictRow.jsx';
import SectionLabel from '../../components/SectionLabel.jsx';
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
        .sort((first, second) => (first.zone.slug < second.zone.slug ? -1 : 1)),
    [vehicle, zones, date, verdictLookup],
  );

  const renderZone = ({ zone, verdict }) => (
    <VerdictRow name={zone.name} vehicle={vehicle} verdict={verdict} onPress={() => openZone(zone.id, date)}>
      <AppText weight="semiBold">
        {zone.name}
        <AppText variant="small">{` · ${formatCountry(zone.country)}`}</AppText>
      </AppText>
    </VerdictRow>
  );

  return (
    <VerdictGroupList
      entries={entries}
      renderEntry={renderZone}
      formatCount={(count) => t('fleet.zoneCount', { count })}
      ListHeaderComponent={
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

export default RestrictedZoneList;
