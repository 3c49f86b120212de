import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import FootNote from '../../components/FootNote.jsx';
import RowGroup from '../../components/RowGroup.jsx';
import SectionLabel from '../../components/SectionLabel.jsx';
import Touchable from '../../components/Touchable.jsx';
import VehicleChoiceSheet from '../../components/VehicleChoiceSheet.jsx';
import VehicleSummary from '../../components/VehicleSummary.jsx';
import { palette, spacing } from '../../constants/theme.js';
import { findPassingVehicles, getFailedFindings } from '../../domain/trips/tripCheck.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useVerdictLookup } from '../../hooks/useVerdictLookup.js';

const SHOWN_VEHICLE_COUNT = 2;

/** For a check that `vehicle` fails, the fleet's vehicles that may enter all of its zones. */
const PassingVehicles = ({ check, date, vehicle, onSelect }) => {
  const { t } = useTranslation();
  const vehicles = useRecords('vehicles');
  const verdictLookup = useVerdictLookup();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isNeeded = vehicles.length > 1 && getFailedFindings(check).length > 0;
  const passingVehicles = useMemo(
    () => (isNeeded ? findPassingVehicles({ check, date, vehicle, vehicles, verdictLookup }) : []),
    [isNeeded, check, date, vehicle, vehicles, verdictLookup],
  );

  if (!isNeeded) return null;
  if (passingVehicles.length === 0) return <FootNote icon="truck" text={t('check.passing.none')} />;
  return (
    <>
      <SectionLabel title={t('check.passing.title')} />
      <RowGroup variant="outlined">
        {passingVehicles.slice(0, SHOWN_VEHICLE_COUNT).map((candidate) => (
          <Touchable
            key={candidate.id}
            label={t('check.passing.useVehicle', { plate: candidate.plate })}
            onPress={() => onSelect(candidate.id)}
            style={styles.row}
          >
            <VehicleSummary vehicle={candidate} />
            <AppText weight="semiBold" color={palette.accent}>
              {t('check.passing.use')}
            </AppText>
          </Touchable>
        ))}
        {passingVehicles.length > SHOWN_VEHICLE_COUNT && (
          <Button
            variant="link"
            title={t('check.passing.showAll', { total: passingVehicles.length })}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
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
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: spacing.sm },
});

export default PassingVehicles;
