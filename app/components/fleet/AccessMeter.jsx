import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme.js';
import AppText from '../AppText.jsx';
import Column from '../Column.jsx';
import Row from '../Row.jsx';
import VerdictBar from './VerdictBar.jsx';

/** "9 of 12" and the bar for one result of `getZoneAccess`. `isStacked` puts the count under the label. */
const AccessMeter = ({ label, access, isStacked = false, style }) => {
  const { t } = useTranslation();
  const { counts, verdicts } = access;
  return (
    <Column gap={6} style={style}>
      <Row gap={spacing.xs} isSpread canWrap align="baseline" style={styles.texts}>
        <AppText variant="small" style={isStacked && styles.stackedLabel}>
          {label}
        </AppText>
        <AppText weight="semiBold">
          {t('fleet.allowedOfTotal', { allowed: counts.allowed, total: verdicts.length })}
        </AppText>
      </Row>
      <VerdictBar counts={counts} />
    </Column>
  );
};

const styles = StyleSheet.create({
  texts: { rowGap: 0 },
  stackedLabel: { width: '100%' },
});

export default AccessMeter;
