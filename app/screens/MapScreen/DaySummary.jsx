import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Column from '../../components/Column.jsx';
import Icon from '../../components/Icon.jsx';
import IconTile from '../../components/IconTile.jsx';
import Row from '../../components/Row.jsx';
import Touchable from '../../components/Touchable.jsx';
import { zoneStatusStyles } from '../../constants/statusStyles.js';
import { COMPACT_FONT_SCALE, spacing } from '../../constants/theme.js';
import { getDaySummary } from '../../domain/map/zoneLists.js';
import { useAreNoticesKnown } from '../../hooks/useAreNoticesKnown.js';
import { useDays } from '../../hooks/useDays.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen.js';
import { useRecords } from '../../hooks/useRecords.js';
import ZoneChooser from './ZoneChooser.jsx';

const QUIET_DAY_STYLE = { tone: 'neutral', icon: 'calendar-outline' };

const formatCounts = ({ bans, notices }, t) =>
  [
    bans.length > 0 && t('map.summary.bans', { count: bans.length }),
    notices.length > 0 && t('map.summary.notices', { count: notices.length }),
  ]
    .filter(Boolean)
    .join(', ') || t('map.summary.none');

/** The number of zones with a ban or a notice on `date`, on every layer. A press lists them. */
const DaySummary = ({ date, onSelectZone }) => {
  const { t } = useTranslation();
  const { formatDay, formatRelativeDay } = useFormat();
  const { today } = useDays();
  const isCompact = useIsCompactScreen();
  const zones = useRecords('zones');
  const notices = useRecords('notices');
  const areNoticesKnown = useAreNoticesKnown(date);
  const [isListOpen, setIsListOpen] = useState(false);

  const summary = useMemo(() => getDaySummary({ zones, notices, date }), [zones, notices, date]);
  const items = [...summary.bans, ...summary.notices];
  const counts = formatCounts(summary, t);
  const title = isCompact
    ? counts
    : t(date === today ? 'map.summary.today' : 'map.summary.tomorrow', { counts });
  const details =
    items.map(({ zone }) => zone.name).join(', ') || (!areNoticesKnown && t('map.summary.mayStillCome'));
  const subtitle = [isCompact && !details ? formatRelativeDay(date) : formatDay(date), details]
    .filter(Boolean)
    .join(' · ');

  const content = (
    <Row gap={isCompact ? spacing.sm : spacing.md} style={[styles.row, !isCompact && styles.regularRow]}>
      <IconTile
        {...(items[0] ? zoneStatusStyles[items[0].status] : QUIET_DAY_STYLE)}
        size={isCompact ? 34 : 42}
      />
      <Column gap={0} isFlexible>
        <AppText
          variant={isCompact ? 'body' : 'heading'}
          weight="semiBold"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText
          variant="small"
          numberOfLines={items.length > 0 ? 1 : 2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {subtitle}
        </AppText>
      </Column>
      {items.length > 0 && <Icon name="chevron-up" size={20} />}
    </Row>
  );
  if (items.length === 0) return content;

  const selectZone = (zoneId) => {
    setIsListOpen(false);
    onSelectZone(zoneId);
  };
  return (
    <>
      <Touchable label={`${formatRelativeDay(date)}: ${counts}`} onPress={() => setIsListOpen(true)}>
        {content}
      </Touchable>
      {isListOpen && (
        <ZoneChooser
          title={counts}
          zoneIds={items.map(({ zone }) => zone.id)}
          date={date}
          onSelect={selectZone}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 48 },
  regularRow: { paddingVertical: 10 },
});

export default DaySummary;
