import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import AccessMeter from '../../components/fleet/AccessMeter.jsx';
import PendingBanNote from '../../components/fleet/PendingBanNote.jsx';
import FootNote from '../../components/FootNote.jsx';
import Icon from '../../components/Icon.jsx';
import Row from '../../components/Row.jsx';
import ZoneStatusBadge from '../../components/ZoneStatusBadge.jsx';
import { palette, spacing } from '../../constants/theme.js';
import { getZoneStatus } from '../../domain/zoneStatus.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useVerdictLookup } from '../../hooks/useVerdictLookup.js';

/** How many vehicles may enter one zone today and tomorrow. The badge is the zone's status tomorrow. */
const ZoneAccessCard = ({ summary }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { getZoneRecords } = useVerdictLookup();
  const { zone, today, tomorrow } = summary;
  const status = getZoneStatus(getZoneRecords(zone.id).notices, tomorrow.date);
  const label = t('fleet.zoneLabel', {
    zone: zone.name,
    today: today.counts.allowed,
    tomorrow: tomorrow.counts.allowed,
    total: today.verdicts.length,
  });

  return (
    <Card
      label={label}
      onPress={() => navigation.navigate('FleetZone', { zoneId: zone.id })}
      style={styles.card}
    >
      <Row gap={spacing.sm}>
        <AppText variant="heading" style={styles.flexible}>
          {zone.name}
        </AppText>
        {status !== 'normal' && <ZoneStatusBadge status={status} />}
        <Icon name="chevron-forward" size={18} color={palette.textMuted} />
      </Row>
      <Row gap={spacing.xl} align="flex-end">
        <AccessMeter label={t('common.today')} access={today} style={styles.flexible} />
        <AccessMeter label={t('common.tomorrow')} access={tomorrow} style={styles.flexible} />
      </Row>
      {zone.valid_from > today.date && (
        <FootNote
          icon="calendar-outline"
          text={t('fleet.inForceFrom', { date: formatDate(zone.valid_from) })}
        />
      )}
      <PendingBanNote access={tomorrow} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.lg },
  flexible: { flex: 1 },
});

export default ZoneAccessCard;
