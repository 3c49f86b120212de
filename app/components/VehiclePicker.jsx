import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { palette, radii, spacing } from '../constants/theme.js';
import { useAccess } from '../hooks/useAccess.js';
import { useFormat } from '../hooks/useFormat.js';
import { useRecords } from '../hooks/useRecords.js';
import AppText from './AppText.jsx';
import Banner from './Banner.jsx';
import Button from './Button.jsx';
import FieldFrame, { fieldBoxStyles } from './FieldFrame.jsx';
import Icon from './Icon.jsx';
import IconTile from './IconTile.jsx';
import Touchable from './Touchable.jsx';
import VehicleChoiceSheet from './VehicleChoiceSheet.jsx';
import VehicleSummary from './VehicleSummary.jsx';

const EmptyFleetPrompt = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canEditVehicles } = useAccess();
  if (!canEditVehicles) return <Banner tone="neutral" message={t('common.vehiclePicker.none')} />;
  return (
    <Button
      variant="dashed"
      icon="add"
      title={t('common.vehiclePicker.addFirst')}
      onPress={() => navigation.navigate('VehicleEdit')}
    />
  );
};

/** Shows `vehicle` (or null) and calls `onChange` with the id of another one. */
const VehiclePicker = ({ label, vehicle, onChange, error, style }) => {
  const { t } = useTranslation();
  const { formatVehicle } = useFormat();
  const hasVehicles = useRecords('vehicles').length > 0;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const description = vehicle
    ? `${vehicle.plate}, ${formatVehicle(vehicle)}`
    : t('common.vehiclePicker.title');
  return (
    <FieldFrame label={label} error={error} style={style}>
      {hasVehicles ? (
        <Touchable
          label={`${t('common.vehiclePicker.label')}: ${description}`}
          onPress={() => setIsSheetOpen(true)}
          style={[fieldBoxStyles.box, styles.box, Boolean(error) && fieldBoxStyles.invalid]}
        >
          {vehicle ? (
            <VehicleSummary vehicle={vehicle} />
          ) : (
            <>
              <IconTile icon="truck" />
              <AppText weight="medium" color={palette.accent} style={fieldBoxStyles.value}>
                {description}
              </AppText>
            </>
          )}
          <Icon name="chevron-down" size={18} />
        </Touchable>
      ) : (
        <EmptyFleetPrompt />
      )}
      {isSheetOpen && (
        <VehicleChoiceSheet
          selectedId={vehicle?.id}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  box: { paddingVertical: spacing.sm, paddingLeft: spacing.sm, borderRadius: radii.control },
});

export default VehiclePicker;
