import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AccentGradient from '../components/AccentGradient.jsx';
import AppText from '../components/AppText.jsx';
import Badge from '../components/Badge.jsx';
import Row from '../components/Row.jsx';
import { palette, radii, spacing } from '../constants/theme.js';
import { useContract } from '../hooks/useContract.js';

const DrawerAccountCard = () => {
  const { t } = useTranslation();
  const contract = useContract();
  if (!contract) return null;
  return (
    <AccentGradient accessible style={styles.card}>
      <Row gap={spacing.sm} align="flex-start">
        <AppText variant="heading" color={palette.textInverse} numberOfLines={2} style={styles.name}>
          {contract.organisation_name}
        </AppText>
        <Badge tone="accent" text={t(`common.tier.${contract.tier}`)} />
      </Row>
      <AppText variant="small" color={palette.textInverse} numberOfLines={1}>
        {contract.email}
      </AppText>
      <AppText variant="small" color={palette.textInverse}>
        {t(`common.role.${contract.role}`)}
      </AppText>
    </AccentGradient>
  );
};

const styles = StyleSheet.create({
  card: { gap: 2, padding: spacing.lg, borderRadius: radii.card },
  name: { flex: 1, paddingTop: 3 },
});

export default DrawerAccountCard;
