import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Chip from '../../components/Chip.jsx';
import Row from '../../components/Row.jsx';
import { zoneTypeIcons } from '../../constants/statusStyles.js';
import { palette, shadows, spacing } from '../../constants/theme.js';

export const ZONE_TYPES = Object.keys(zoneTypeIcons);

/** Switches each type of zone on or off. `zoneTypes` lists those that are on. */
const LayerChips = ({ zoneTypes, onChange }) => {
  const { t } = useTranslation();
  const toggleType = (type) =>
    onChange(zoneTypes.includes(type) ? zoneTypes.filter((other) => other !== type) : [...zoneTypes, type]);
  return (
    <Row gap={spacing.sm} canWrap role="group" aria-label={t('map.layers.title')} style={styles.row}>
      {ZONE_TYPES.map((type) => {
        const isSelected = zoneTypes.includes(type);
        return (
          <Chip
            key={type}
            role="checkbox"
            title={t(`map.layers.${type}`)}
            icon={isSelected ? 'checkmark' : 'eye-off-outline'}
            isSelected={isSelected}
            onPress={() => toggleType(type)}
            style={[styles.chip, !isSelected && styles.hiddenLayerChip]}
          />
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { pointerEvents: 'box-none' },
  chip: { paddingLeft: 10, paddingRight: spacing.md, ...shadows.raised },
  hiddenLayerChip: { backgroundColor: palette.surface },
});

export default LayerChips;
