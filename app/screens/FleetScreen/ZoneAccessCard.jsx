import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import AccessMeter from '../../components/fleet/AccessMeter.jsx';
import FootNote from '../../components/FootNote.jsx';
import Icon from '../../components/Icon.jsx';
import Row from '../../components/Row.jsx';
import ZoneStatusBadge from '../../components/ZoneStatusBadge.jsx';
import { palette, spacing } from '../../constants/theme.js';
import { getZoneStatus } from '../../domain/zoneStatus.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen.js';
import { usePendingBanText } from '../../hooks/usePendingBanText.js';
import { useVerdictLookup } from '../../hooks/useVerdictLookup.js';

/** How many vehicles may enter one zone today and tomorrow. The badge is the zone's status tomorrow. */
const ZoneAccessCard = ({ summary }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { getZoneRecords } = useVerdictLookup();
  const isCompact = useIsCompactScreen();
  const { zone, today, tomorrow } = summary;
  const status = getZoneStatus(getZoneRecords(zone.id).notices, tomorrow.date);
  const pendingBanText = usePendingBanText(tomorrow);
  const countText = t('fleet.zoneLabel', {
    zone: zone.name,
    today: today.counts.allowed,
    tomorrow: tomorrow.counts.allowed,
    total: today.verdicts.length,
  });
  const label = [countText, status !== 'normal' && t(`common.zoneStatus.${status}`), pendingBanText];

  return (
    <Card
      label={label.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('FleetZone', { zoneId: zone.id })}
      style={styles.card}
    >
      <Row gap={spacing.sm}>
        <Row gap={spacing.sm} isSpread canWrap style={styles.flexible}>
          <AppText variant="heading" style={styles.name}>
            {zone.name}
          </AppText>
          {status !== 'normal' && <ZoneStatusBadge status={status} />}
        </Row>
        <Icon name="chevron-forward" size={18} color={palette.textMuted} />
      </Row>
      <Row gap={spacing.xl} align="flex-end">
        <AccessMeter label={t('common.today')} access={today} isStacked={isCompact} style={styles.flexible} />
        <AccessMeter
          label={t('common.tomorrow')}
          access={tomorrow}
          isStacked={isCompact}
          style={styles.flexible}
        />
      </Row>
      {zone.valid_from > today.date && (
        <FootNote
          icon="calendar-outline"
          text={t('fleet.inForceFrom', { date: formatDate(zone.valid_from) })}
        />
      )}
      {pendingBanText && <FootNote icon="time-outline" text={pendingBanText} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.lg },
  flexible: { flex: 1 },
  name: { flexShrink: 1 },
});

export default ZoneAccessCard;
