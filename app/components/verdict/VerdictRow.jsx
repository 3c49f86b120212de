import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { palette, spacing, tones } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';
import { describeFindings, getVerdictHours, getVerdictTitle } from '../../locales/verdictText.js';
import AppText from '../AppText.jsx';
import Card from '../Card.jsx';
import Column from '../Column.jsx';
import Icon from '../Icon.jsx';
import { isConditional } from './isConditional.js';

/** A list card that says why a verdict is not "Allowed". `children` name the vehicle or the zone. */
const VerdictRow = ({ name, vehicle, verdict, onPress, children }) => {
  const { t } = useTranslation();
  const format = useFormat();
  // The day's "a ban may still come" is the same for every row, so the screen shows it once.
  const warnings = verdict.warnings.filter(({ code }) => code !== 'notices_not_known');
  const [mainFinding, ...otherFindings] = describeFindings({ ...verdict, warnings }, { t, format, vehicle });
  const credentialFinding =
    isConditional(verdict) && otherFindings.find(({ finding }) => finding.code === 'credential_missing');
  const reasonText = [mainFinding?.title, getVerdictHours(verdict)?.replaceAll('\n', '; ')]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card
      label={[name, getVerdictTitle(verdict, t), reasonText, credentialFinding?.title]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <Column gap={spacing.xs} isFlexible>
        {children}
        {Boolean(reasonText) && <AppText variant="small">{reasonText}</AppText>}
        {credentialFinding && (
          <AppText variant="small" weight="semiBold" color={tones.danger.text}>
            {credentialFinding.title}
          </AppText>
        )}
      </Column>
      <Icon name="chevron-forward" size={18} color={palette.textMuted} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
});

export default VerdictRow;
