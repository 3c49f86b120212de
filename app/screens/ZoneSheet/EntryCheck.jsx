import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner.jsx';
import DaySwitch from '../../components/DaySwitch.jsx';
import VehiclePicker from '../../components/VehiclePicker.jsx';
import VerdictCard from '../../components/verdict/VerdictCard.jsx';
import { getStatusRank } from '../../domain/verdictStatus.js';
import { useAccess } from '../../hooks/useAccess.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useVerdictLookup } from '../../hooks/useVerdictLookup.js';

const isStricter = (verdict, otherVerdict) =>
  getStatusRank(verdict.status) < getStatusRank(otherVerdict.status);

const ZoneVerdict = ({ zone, vehicle, date, overlaps }) => {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const verdict = useVerdictLookup().getVerdict({ vehicle, zoneId: zone.id, date });
  const stricterZoneNames = overlaps
    .filter((overlap) => isStricter(overlap.verdict, verdict))
    .map((overlap) => overlap.zone.name);
  return (
    <>
      <VerdictCard verdict={verdict} vehicle={vehicle} zoneId={zone.id} date={date} />
      {stricterZoneNames.length > 0 && (
        <Banner
          tone="warning"
          icon="layers"
          title={t('zone.overlapWarning', { count: stricterZoneNames.length })}
          message={formatList(stricterZoneNames)}
        />
      )}
    </>
  );
};

/** "Can my vehicle enter?": the vehicle, the day and the verdict. */
const EntryCheck = ({ onChangeVehicle, onChangeDate, ...verdictProps }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasFeature } = useAccess();
  const { vehicle, date } = verdictProps;
  if (!hasFeature('verdicts')) {
    return (
      <Banner
        icon="lock-closed"
        title={t('zone.canEnter')}
        message={t('zone.verdictLocked')}
        actionTitle={t('common.viewContract')}
        onAction={() => navigation.navigate('Contract')}
      />
    );
  }
  return (
    <>
      <VehiclePicker label={t('zone.canEnter')} vehicle={vehicle} onChange={onChangeVehicle} />
      <DaySwitch value={date} onChange={onChangeDate} />
      {vehicle && <ZoneVerdict {...verdictProps} />}
    </>
  );
};

export default EntryCheck;
