import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Column from '../../components/Column.jsx';
import IconButton from '../../components/IconButton.jsx';
import Row from '../../components/Row.jsx';
import { COMPACT_FONT_SCALE, spacing } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen.js';
import WatchButton from '../../components/alerts/WatchButton.jsx';

const ZoneHeader = ({ zone, onClose }) => {
  const { t } = useTranslation();
  const { formatCountry } = useFormat();
  const isCompact = useIsCompactScreen();
  return (
    <Row gap={0} align="flex-start" style={styles.header}>
      <Column gap={0} isFlexible style={styles.titles}>
        <AppText
          variant={isCompact ? 'heading' : 'title'}
          role="heading"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {zone.name}
        </AppText>
        <AppText
          variant="small"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >{`${formatCountry(zone.country)} · ${t(`common.zoneType.${zone.type}`)}`}</AppText>
      </Column>
      <WatchButton zone={zone} />
      <IconButton icon="close" label={t('zone.close')} onPress={onClose} />
    </Row>
  );
};

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingBottom: spacing.sm },
  titles: { paddingTop: 2, paddingRight: spacing.sm },
});

export default ZoneHeader;
