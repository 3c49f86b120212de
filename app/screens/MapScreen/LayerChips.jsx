import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Icon from '../../components/Icon.jsx';
import Row from '../../components/Row.jsx';
import Touchable from '../../components/Touchable.jsx';
import { zoneTypeIcons } from '../../constants/statusStyles.js';
import { COMPACT_FONT_SCALE, palette, radii, shadows, spacing } from '../../constants/theme.js';

export const ZONE_TYPES = Object.keys(zoneTypeIcons);

// Lighter than the shared `Chip`: three filled chips would outweigh the zones under them.
const LayerChip = ({ title, isShown, onPress }) => {
  const color = isShown ? palette.accent : palette.textMuted;
  return (
    <Touchable
      role="checkbox"
      label={title}
      aria-checked={isShown}
      hitSlop={6}
      onPress={onPress}
      style={[styles.chip, isShown && styles.shown]}
    >
      <Icon name={isShown ? 'checkmark' : 'eye-off-outline'} size={16} color={color} />
      <AppText variant="small" weight="semiBold" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {title}
      </AppText>
    </Touchable>
  );
};

/** Switches each type of zone on or off. `zoneTypes` lists those that are on. */
const LayerChips = ({ zoneTypes, onChange }) => {
  const { t } = useTranslation();
  const toggleType = (type) =>
    onChange(zoneTypes.includes(type) ? zoneTypes.filter((other) => other !== type) : [...zoneTypes, type]);
  return (
    <Row gap={6} canWrap role="group" aria-label={t('map.layers.title')} style={styles.row}>
      {ZONE_TYPES.map((type) => (
        <LayerChip
          key={type}
          title={t(`map.layers.${type}`)}
          isShown={zoneTypes.includes(type)}
          onPress={() => toggleType(type)}
        />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { pointerEvents: 'box-none' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingLeft: 7,
    paddingRight: spacing.sm + 1,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
    ...shadows.raised,
  },
  shown: { borderColor: palette.accent, backgroundColor: palette.accentTint },
});

export default LayerChips;
