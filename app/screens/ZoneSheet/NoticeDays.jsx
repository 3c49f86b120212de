import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Badge from '../../components/Badge.jsx';
import Column from '../../components/Column.jsx';
import Row from '../../components/Row.jsx';
import RowGroup from '../../components/RowGroup.jsx';
import ZoneStatusBadge from '../../components/ZoneStatusBadge.jsx';
import { palette, spacing } from '../../constants/theme.js';
import { doesNoticeCoverDate, getZoneStatus } from '../../domain/zoneStatus.js';
import { useAreNoticesKnown } from '../../hooks/useAreNoticesKnown.js';
import { useDays } from '../../hooks/useDays.js';
import { useFormat } from '../../hooks/useFormat.js';
import { describeVehicleScope } from '../../locales/ruleText.js';

const NoticeText = ({ notice }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isLifted = Boolean(notice.lifted_at);
  const scope = describeVehicleScope(
    { classes: notice.affected_classes, filters: notice.vehicle_filters },
    { t, format },
  );
  const end =
    notice.effective_until && t('zone.notices.until', { date: format.formatDay(notice.effective_until) });
  return (
    <Column gap={spacing.xs} style={styles.notice}>
      {isLifted && <ZoneStatusBadge status="lifted" />}
      <AppText style={isLifted && styles.lifted}>{notice.summary}</AppText>
      {!isLifted && (
        <AppText variant="small">{[notice.time_window, end, scope].filter(Boolean).join('\n')}</AppText>
      )}
      <AppText variant="caption">
        {t('zone.notices.published', {
          authority: notice.source_authority,
          time: format.formatDateTime(notice.published_at),
        })}
      </AppText>
    </Column>
  );
};

const NoticeDay = ({ title, date, zone, notices }) => {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const areNoticesKnown = useAreNoticesKnown(date);
  const status = getZoneStatus(notices, date);
  const isUndecided = status === 'normal' && zone.has_daily_notices && !areNoticesKnown;
  return (
    <Column gap={spacing.sm} style={styles.day}>
      <Row isSpread canWrap gap={spacing.sm}>
        <AppText weight="semiBold">
          {title}
          <AppText variant="small">{` ${formatDay(date)}`}</AppText>
        </AppText>
        {isUndecided ? (
          <Badge icon="time-outline" text={t('zone.notices.noneYet')} />
        ) : (
          <ZoneStatusBadge status={status} />
        )}
      </Row>
      {notices
        .filter((notice) => doesNoticeCoverDate(notice, date))
        .map((notice) => (
          <NoticeText key={notice.id} notice={notice} />
        ))}
    </Column>
  );
};

/** Today's and tomorrow's status and notices. */
const NoticeDays = (dayProps) => {
  const { t } = useTranslation();
  const { today, tomorrow } = useDays();
  return (
    <RowGroup variant="outlined">
      <NoticeDay title={t('common.today')} date={today} {...dayProps} />
      <NoticeDay title={t('common.tomorrow')} date={tomorrow} {...dayProps} />
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  day: { paddingVertical: 10 },
  notice: { alignItems: 'flex-start' },
  lifted: { color: palette.textMuted, textDecorationLine: 'line-through' },
});

export default NoticeDays;
