import { useState } from 'react';
import DataAgeLabel from '../../components/DataAgeLabel.jsx';
import Column from '../../components/Column.jsx';
import Disclaimer from '../../components/Disclaimer.jsx';
import FleetAccessCard from '../../components/fleet/FleetAccessCard.jsx';
import { useAccess } from '../../hooks/useAccess.js';
import { useDays } from '../../hooks/useDays.js';
import { useRecord } from '../../hooks/useRecord.js';
import { useSelectedVehicle } from '../../hooks/useSelectedVehicle.js';
import { useShownDay } from '../../hooks/useShownDay.js';
import { useVerdictLookup } from '../../hooks/useVerdictLookup.js';
import CredentialRequirement from './CredentialRequirement.jsx';
import EntryCheck from './EntryCheck.jsx';
import ExemptionSection from './ExemptionSection.jsx';
import NoticeDays from './NoticeDays.jsx';
import OverlappingZones from './OverlappingZones.jsx';
import ReliabilityNote from './ReliabilityNote.jsx';
import RuleSection from './RuleSection.jsx';
import { useOverlappingZones } from './useOverlappingZones.js';
import ValidityBanner from './ValidityBanner.jsx';
import ZoneFacts from './ZoneFacts.jsx';

const ZoneDetails = ({ zone, initialDate, initialVehicleId, onOpenZone }) => {
  const { hasFeature, isManager } = useAccess();
  const { rules, exemptions, notices } = useVerdictLookup().getZoneRecords(zone.id);
  const { today } = useDays();
  const [date, setDate] = useShownDay(initialDate);
  const [vehicleId, setVehicleId] = useState(initialVehicleId);
  const { vehicle: usualVehicle, selectVehicle } = useSelectedVehicle();
  const vehicle = useRecord('vehicles', vehicleId) ?? usualVehicle;
  const overlaps = useOverlappingZones({ zone, vehicle, date });
  const hasEnded = Boolean(zone.valid_to) && zone.valid_to < today;

  const changeVehicle = (id) => {
    setVehicleId(id);
    selectVehicle(id);
  };
  const openZone = (zoneId) => onOpenZone(zoneId, date, vehicle?.id);

  return (
    <>
      <ValidityBanner zone={zone} date={date} />
      {!hasEnded && <CredentialRequirement zone={zone} />}
      <EntryCheck
        zone={zone}
        vehicle={vehicle}
        date={date}
        overlaps={overlaps}
        onChangeVehicle={changeVehicle}
        onChangeDate={setDate}
      />
      <Column gap={6}>
        <DataAgeLabel />
        <ReliabilityNote zone={zone} />
        <Disclaimer />
      </Column>
      {!hasEnded && <NoticeDays zone={zone} notices={notices} />}
      <OverlappingZones overlaps={overlaps} onOpenZone={openZone} />
      {isManager && hasFeature('fleet') && <FleetAccessCard zoneId={zone.id} date={date} />}
      <Column gap={0}>
        {!hasEnded && <RuleSection rules={rules} date={date} />}
        {!hasEnded && <ExemptionSection exemptions={exemptions} />}
        <ZoneFacts zone={zone} />
      </Column>
    </>
  );
};

export default ZoneDetails;
