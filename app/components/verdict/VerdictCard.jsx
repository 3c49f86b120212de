import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { verdictStyles } from '../../constants/statusStyles.js';
import { radii, spacing, tones } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';
import { getVerdictHours } from '../../locales/verdictText.js';
import AppText from '../AppText.jsx';
import Column from '../Column.jsx';
import VerdictFindings from './VerdictFindings.jsx';
import VerdictHeadline from './VerdictHeadline.jsx';

/** The whole verdict for one vehicle, zone and date. */
const VerdictCard = ({ verdict, vehicle, zoneId, date }) => {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  const { tone } = verdictStyles[verdict.status];
  const subtitle = [formatRelativeDay(date), getVerdictHours(verdict)].filter(Boolean).join('\n');
  return (
    <View style={[styles.card, { backgroundColor: tones[tone].tint }]}>
      <VerdictHeadline verdict={verdict} subtitle={subtitle} style={styles.headline} />
      <Column style={styles.findings}>
        {verdict.status === 'allowed' && <AppText>{t('verdict.noFindings')}</AppText>}
        <VerdictFindings verdict={verdict} vehicle={vehicle} zoneId={zoneId} />
      </Column>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
  headline: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  findings: { padding: spacing.md + 2 },
});

export default VerdictCard;
