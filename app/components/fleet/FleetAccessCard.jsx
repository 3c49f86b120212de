import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { palette, spacing } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';
import { usePendingBanText } from '../../hooks/usePendingBanText.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useZoneAccess } from '../../hooks/useZoneAccess.js';
import AppText from '../AppText.jsx';
import Card from '../Card.jsx';
import FootNote from '../FootNote.jsx';
import Icon from '../Icon.jsx';
import Row from '../Row.jsx';
import AccessMeter from './AccessMeter.jsx';

/** "Which of my vehicles can enter?" for one zone and date. Renders nothing for fewer than two vehicles. */
const FleetAccessCard = ({ zoneId, date, variant = 'outlined' }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay } = useFormat();
  const vehicles = useRecords('vehicles');
  const access = useZoneAccess({ vehicles, zoneId, date });
  const pendingBanText = usePendingBanText(access);
  if (!access || vehicles.length < 2) return null;

  const countText = t('fleet.allowedOfTotal', { allowed: access.counts.allowed, total: vehicles.length });
  return (
    <Card
      variant={variant}
      label={[`${t('fleet.zone.title')} ${countText}`, pendingBanText].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('FleetZone', { zoneId, date })}
      style={styles.card}
    >
      <Row isSpread>
        <AppText variant="heading" style={styles.title}>
          {t('fleet.zone.title')}
        </AppText>
        <Icon name="chevron-forward" size={18} color={palette.textMuted} />
      </Row>
      <AccessMeter label={formatRelativeDay(date)} access={access} />
      {pendingBanText && <FootNote icon="time-outline" text={pendingBanText} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  title: { flex: 1 },
});

export default FleetAccessCard;
