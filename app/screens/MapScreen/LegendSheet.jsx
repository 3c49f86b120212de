import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FootNote from '../../components/FootNote.jsx';
import ListRow from '../../components/ListRow.jsx';
import ZoneMarker from '../../components/map/ZoneMarker.jsx';
import ModalSheet from '../../components/ModalSheet.jsx';
import { palette, spacing } from '../../constants/theme.js';
import { STATUS_ORDER } from '../../domain/map/zoneScene.js';
import LayerChips from './LayerChips.jsx';

const MARKER_SIZE = { width: 28, height: 28 };

const LegendRow = ({ symbol, ...rowProps }) => (
  <ListRow
    leading={
      <View aria-hidden style={styles.symbol}>
        {symbol}
      </View>
    }
    style={styles.row}
    {...rowProps}
  />
);

/** The layer switches, what each symbol means, and the credits that the map data's licences require. */
const LegendSheet = ({ zoneTypes, onZoneTypesChange, onClose }) => {
  const { t } = useTranslation();
  return (
    <ModalSheet title={t('map.legend.title')} onClose={onClose}>
      <LayerChips zoneTypes={zoneTypes} onChange={onZoneTypesChange} />
      <View>
        {STATUS_ORDER.map((status) => (
          <LegendRow
            key={status}
            symbol={<ZoneMarker status={status} size={MARKER_SIZE} />}
            title={t(`common.zoneStatus.${status}`)}
            subtitle={t(`map.legend.meaning.${status}`)}
          />
        ))}
        <LegendRow
          symbol={<ZoneMarker status="normal" zoneCount={8} />}
          title={t('map.legend.cluster')}
          subtitle={t('map.legend.meaning.cluster')}
        />
        <LegendRow
          symbol={<View style={styles.outline} />}
          title={t('map.legend.approximate')}
          subtitle={t('map.legend.meaning.approximate')}
        />
      </View>
      <FootNote icon="map-outline" text={t('map.credits')} />
    </ModalSheet>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  symbol: { width: 36, alignItems: 'center' },
  outline: {
    width: 26,
    height: 26,
    borderRadius: spacing.sm,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.textMuted,
  },
});

export default LegendSheet;
