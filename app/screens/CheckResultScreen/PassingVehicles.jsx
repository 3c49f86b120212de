import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import FootNote from '../../components/FootNote.jsx';
import ListRow from '../../components/ListRow.jsx';
import PlateList from '../../components/PlateList.jsx';
import RowGroup from '../../components/RowGroup.jsx';
import VehicleChoiceSheet from '../../components/VehicleChoiceSheet.jsx';
import { radii, spacing } from '../../constants/theme.js';
import { findPassingVehicles, getFailedFindings } from '../../domain/trips/tripCheck.js';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useVerdictLookup } from '../../hooks/useVerdictLookup.js';

/** For a check that `vehicle` fails, the fleet's vehicles that may enter all of its zones. */
const PassingVehicles = ({ check, date, vehicle, onSelect }) => {
  const { t } = useTranslation();
  const vehicles = useRecords('vehicles');
  const verdictLookup = useVerdictLookup();
  const isCompact = useIsCompactScreen();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isNeeded = vehicles.length > 1 && getFailedFindings(check).length > 0;
  const passingVehicles = useMemo(
    () => (isNeeded ? findPassingVehicles({ check, date, vehicle, vehicles, verdictLookup }) : []),
    [isNeeded, check, date, vehicle, vehicles, verdictLookup],
  );

  if (!isNeeded) return null;
  if (passingVehicles.length === 0) {
    // A rule that needs a manual check usually applies to the whole fleet, which is no failure to report.
    return check.status !== 'indeterminate' && <FootNote icon="truck" text={t('check.passing.none')} />;
  }
  return (
    <>
      <RowGroup variant="outlined" style={styles.card}>
        <ListRow
          title={t('check.passing.title', { count: passingVehicles.length })}
          onPress={() => setIsSheetOpen(true)}
        >
          <PlateList vehicles={passingVehicles} maxCount={isCompact ? 1 : 2} style={styles.plates} />
        </ListRow>
      </RowGroup>
      {isSheetOpen && (
        <VehicleChoiceSheet
          vehicles={passingVehicles}
          onChange={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: radii.control },
  plates: { marginTop: spacing.xs },
});

export default PassingVehicles;
