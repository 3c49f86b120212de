import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import Column from '../../components/Column.jsx';
import FootNote from '../../components/FootNote.jsx';
import Row from '../../components/Row.jsx';
import Touchable from '../../components/Touchable.jsx';
import ZoneStatusBadge from '../../components/ZoneStatusBadge.jsx';
import { MIN_TOUCH_TARGET, palette, radii, spacing } from '../../constants/theme.js';
import { getZoneStatus } from '../../domain/zoneStatus.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useOpenZone } from '../../hooks/useOpenZone.js';
import AlertImpact from './AlertImpact.jsx';
import ReadLink from './ReadLink.jsx';

const joinTexts = (texts, separator) => texts.filter(Boolean).join(separator);

const AlertCard = ({ alert, vehicles, onMarkRead }) => {
  const { t } = useTranslation();
  const { formatCountry, formatDateTime, formatDay } = useFormat();
  const openZone = useOpenZone();
  const { notice, zone, date, isUnread } = alert;
  const isLifted = Boolean(notice.lifted_at);
  const status = isLifted ? 'lifted' : getZoneStatus([notice], date);

  const liftTime = isLifted && t('alerts.liftedAt', { time: formatDateTime(notice.lifted_at) });
  const origin = joinTexts(
    [formatCountry(zone.country), formatDateTime(notice.published_at), liftTime],
    ' · ',
  );
  const lastDay =
    notice.effective_until > date && t('zone.notices.until', { date: formatDay(notice.effective_until) });
  const period = isLifted ? '' : joinTexts([notice.time_window, lastDay], ' · ');
  const label = joinTexts(
    [
      isUnread && t('alerts.unread'),
      zone.name,
      t(`common.zoneStatus.${status}`),
      notice.summary,
      period,
      origin,
    ],
    ', ',
  );

  const openAlert = () => {
    onMarkRead([alert]);
    openZone(zone.id, date);
  };

  return (
    <Card variant={isLifted ? 'plain' : 'raised'} style={[styles.card, isLifted && styles.liftedCard]}>
      <Touchable label={label} onPress={openAlert} style={styles.summary}>
        <Row gap={spacing.sm} align="flex-start" isSpread canWrap>
          <Column gap={0} style={styles.title}>
            <Row gap={spacing.sm} align="flex-start">
              {isUnread && <View style={styles.unreadDot} />}
              <AppText
                variant="heading"
                weight={isUnread ? 'semiBold' : 'medium'}
                color={isLifted && palette.textMuted}
                style={styles.name}
              >
                {zone.name}
              </AppText>
            </Row>
            <AppText variant="small">{origin}</AppText>
          </Column>
          <ZoneStatusBadge status={status} />
        </Row>
        <AppText style={isLifted && styles.liftedText}>{notice.summary}</AppText>
        {Boolean(period) && <FootNote icon="time-outline" text={period} />}
      </Touchable>
      {!isLifted && <AlertImpact alert={alert} vehicles={vehicles} onPress={openAlert} />}
      {!isLifted && (
        <Row isSpread canWrap style={styles.footer}>
          <AppText variant="caption" style={styles.authority}>
            {notice.source_authority}
          </AppText>
          {isUnread && (
            <ReadLink
              title={t('alerts.markRead')}
              label={t('alerts.markReadLabel', { name: zone.name })}
              onPress={() => onMarkRead([alert])}
            />
          )}
        </Row>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 10 },
  liftedCard: { borderWidth: 1, borderColor: palette.border },
  summary: { gap: 6 },
  unreadDot: {
    width: 9,
    height: 9,
    marginTop: 10,
    borderRadius: radii.pill,
    backgroundColor: palette.accent,
  },
  title: { flexShrink: 1 },
  name: { flexShrink: 1, marginTop: 3 },
  liftedText: { color: palette.textMuted, textDecorationLine: 'line-through' },
  // The row is as high as a touch target, and takes the gap above it and the card's padding.
  footer: {
    rowGap: 0,
    alignContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    marginTop: -10,
    marginBottom: -12,
  },
  authority: { flexShrink: 1, paddingVertical: 10 },
});

export default memo(AlertCard);
