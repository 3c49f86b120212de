import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EmptyState from '../../components/EmptyState.jsx';
import { palette, radii, shadows, spacing } from '../../constants/theme.js';
import { useRecord } from '../../hooks/useRecord.js';
import { getZoneSheetHeight } from './sheetHeight.js';
import ZoneDetails from './ZoneDetails.jsx';
import ZoneHeader from './ZoneHeader.jsx';

/**
 * Zone detail in a bottom sheet over a map.
 * @param {{ zoneId: string, initialDate?: string, initialVehicleId?: string, onClose: () => void,
 *   onOpenZone: (zoneId: string, date: string, vehicleId?: string) => void }} props
 */
const ZoneSheet = ({ zoneId, onClose, ...detailProps }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const zone = useRecord('zones', zoneId);
  const snapPoints = useMemo(() => [getZoneSheetHeight(height), '100%'], [height]);
  return (
    <BottomSheet
      snapPoints={snapPoints}
      topInset={insets.top + spacing.sm}
      enableDynamicSizing={false}
      enablePanDownToClose
      onClose={onClose}
      // As one accessible element, the sheet would hide its content from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={t('zone.sheet')}
      backgroundStyle={styles.background}
      handleStyle={styles.handle}
      handleIndicatorStyle={styles.handleIndicator}
    >
      {zone && <ZoneHeader zone={zone} onClose={onClose} />}
      <BottomSheetScrollView
        key={zoneId}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {zone ? (
          <ZoneDetails zone={zone} {...detailProps} />
        ) : (
          <EmptyState icon="help" title={t('zone.missingTitle')} message={t('zone.missingMessage')} />
        )}
      </BottomSheetScrollView>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, ...shadows.sheet },
  handle: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  handleIndicator: { width: 40, backgroundColor: palette.borderStrong },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});

export default ZoneSheet;
