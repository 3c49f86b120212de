import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import ZoneMarker from '../../components/map/ZoneMarker.jsx';
import Row from '../../components/Row.jsx';
import Touchable from '../../components/Touchable.jsx';
import { COMPACT_FONT_SCALE, palette, radii, shadows, spacing } from '../../constants/theme.js';
import { STATUS_ORDER } from '../../domain/map/zoneScene.js';

const MARKER_SIZE = { width: 20, height: 20 };

/** The short legend. A press opens the full one. */
const Legend = ({ onPress }) => {
  const { t } = useTranslation();
  return (
    <Touchable label={t('map.legend.title')} hitSlop={spacing.sm} onPress={onPress} style={styles.legend}>
      {STATUS_ORDER.map((status) => (
        <Row key={status} gap={3}>
          <ZoneMarker status={status} size={MARKER_SIZE} />
          <AppText
            variant="caption"
            weight="medium"
            color={palette.textSecondary}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {t(`map.legend.short.${status}`)}
          </AppText>
        </Row>
      ))}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  legend: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    paddingVertical: 6,
    paddingLeft: 6,
    paddingRight: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: palette.surface,
    ...shadows.raised,
  },
});

export default Legend;
