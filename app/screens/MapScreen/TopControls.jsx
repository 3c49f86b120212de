import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import IconButton from '../../components/IconButton.jsx';
import Row from '../../components/Row.jsx';
import SegmentedControl from '../../components/SegmentedControl.jsx';
import StatusBanners from '../../components/StatusBanners.jsx';
import { palette, shadows, spacing } from '../../constants/theme.js';
import { useDays } from '../../hooks/useDays.js';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen.js';
import LayerChips, { ZONE_TYPES } from './LayerChips.jsx';
import SyncPill from './SyncPill.jsx';

/** The day, the layers and the sync state. A compact screen keeps the layer chips in the legend sheet. */
const TopControls = ({ date, onDateChange, zoneTypes, onZoneTypesChange, onOpenLegend }) => {
  const { t } = useTranslation();
  const { today, tomorrow } = useDays();
  const isCompact = useIsCompactScreen();
  const hasHiddenLayers = zoneTypes.length < ZONE_TYPES.length;
  const dayOptions = [
    { value: today, title: t('common.today') },
    { value: tomorrow, title: t('common.tomorrow') },
  ];
  const daySwitch = (
    <SegmentedControl
      label={t('common.day')}
      options={dayOptions}
      value={date}
      onChange={onDateChange}
      isInline
      style={styles.daySwitch}
    />
  );

  return (
    <>
      {isCompact ? (
        <>
          <Row isSpread style={styles.row}>
            {daySwitch}
            <IconButton
              isFloating
              icon={hasHiddenLayers ? 'eye-off' : 'layers-outline'}
              size={22}
              color={palette.accent}
              label={t(hasHiddenLayers ? 'map.layers.someHidden' : 'map.layers.title')}
              onPress={onOpenLegend}
            />
          </Row>
          <SyncPill />
        </>
      ) : (
        <>
          <LayerChips zoneTypes={zoneTypes} onChange={onZoneTypesChange} />
          <Row gap={spacing.sm} align="flex-start" isSpread canWrap style={styles.row}>
            {daySwitch}
            <SyncPill />
          </Row>
        </>
      )}
      <StatusBanners hasSyncBanner={false} />
    </>
  );
};

const styles = StyleSheet.create({
  row: { pointerEvents: 'box-none' },
  daySwitch: { minHeight: 42, padding: 3, ...shadows.raised },
});

export default TopControls;
