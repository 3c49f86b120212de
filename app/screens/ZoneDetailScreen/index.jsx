import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../../components/IconButton.jsx';
import ZoneMap from '../../components/ZoneMap.jsx';
import { palette, spacing } from '../../constants/theme.js';
import { getZoneBounds } from '../../domain/map/bounds.js';
import { useOpenZone } from '../../hooks/useOpenZone.js';
import { useRecord } from '../../hooks/useRecord.js';
import { useShownDay } from '../../hooks/useShownDay.js';
import ZoneSheet from '../ZoneSheet/index.jsx';
import { getZoneSheetHeight } from '../ZoneSheet/sheetHeight.js';

/** A zone opened from a list, an alert or a check: its outline with the zone sheet above. */
const ZoneDetailScreen = ({ navigation, route }) => {
  const { zoneId, date, vehicleId } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const openZone = useOpenZone();
  const zone = useRecord('zones', zoneId);
  const [mapDate] = useShownDay(date);
  const focus = useMemo(() => (zone ? { bounds: getZoneBounds(zone) } : undefined), [zone]);
  const padding = useMemo(
    () => ({ top: insets.top, bottom: getZoneSheetHeight(height) }),
    [insets.top, height],
  );
  const closeScreen = () => navigation.goBack();
  return (
    <View style={styles.screen}>
      <ZoneMap date={mapDate} selectedZoneId={zoneId} focus={focus} padding={padding} />
      <IconButton
        icon="arrow-back"
        color={palette.accent}
        isFloating
        label={t('common.back')}
        onPress={closeScreen}
        style={[styles.backButton, { top: insets.top + spacing.sm }]}
      />
      <ZoneSheet
        zoneId={zoneId}
        initialDate={date}
        initialVehicleId={vehicleId}
        onClose={closeScreen}
        onOpenZone={openZone}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  backButton: { position: 'absolute', left: spacing.lg },
});

export default ZoneDetailScreen;
