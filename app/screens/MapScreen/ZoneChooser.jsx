import AppText from '../../components/AppText.jsx';
import DataAgeLabel from '../../components/DataAgeLabel.jsx';
import Disclaimer from '../../components/Disclaimer.jsx';
import ModalSheet from '../../components/ModalSheet.jsx';
import RowGroup from '../../components/RowGroup.jsx';
import VehiclePicker from '../../components/VehiclePicker.jsx';
import ZoneRow from '../../components/ZoneRow.jsx';
import { getZoneItems, sortWorstFirst } from '../../domain/map/zoneLists.js';
import { useAccess } from '../../hooks/useAccess.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useSelectedVehicle } from '../../hooks/useSelectedVehicle.js';
import { useVerdictLookup } from '../../hooks/useVerdictLookup.js';

/** Lists the zones with `zoneIds` worst first, each with the verdict for the chosen vehicle on `date`. */
const ZoneChooser = ({ title, message, zoneIds, date, onSelect, onClose }) => {
  const { formatRelativeDay } = useFormat();
  const { hasFeature } = useAccess();
  const { vehicle, selectVehicle } = useSelectedVehicle();
  const { getZone, getVerdict } = useVerdictLookup();
  const notices = useRecords('notices');
  const hasVehicles = useRecords('vehicles').length > 0 && hasFeature('verdicts');

  const zones = zoneIds.map(getZone).filter(Boolean);
  const hasSeveralCountries = zones.some((zone) => zone.country !== zones[0].country);
  const items = getZoneItems({ zones, notices, date }).map((item) => ({
    ...item,
    verdict: hasVehicles && vehicle ? getVerdict({ vehicle, zoneId: item.zone.id, date }) : null,
  }));

  return (
    <ModalSheet title={title} onClose={onClose}>
      <AppText variant="small">{[formatRelativeDay(date), message].filter(Boolean).join(' · ')}</AppText>
      {hasVehicles && <VehiclePicker vehicle={vehicle} onChange={selectVehicle} />}
      <RowGroup variant="outlined">
        {sortWorstFirst(items).map((item) => (
          <ZoneRow
            key={item.zone.id}
            {...item}
            hasCountry={hasSeveralCountries}
            onPress={() => onSelect(item.zone.id)}
          />
        ))}
      </RowGroup>
      <DataAgeLabel />
      <Disclaimer />
    </ModalSheet>
  );
};

export default ZoneChooser;
