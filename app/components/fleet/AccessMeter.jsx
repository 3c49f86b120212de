import { useTranslation } from 'react-i18next';
import { spacing } from '../../constants/theme.js';
import AppText from '../AppText.jsx';
import Column from '../Column.jsx';
import Row from '../Row.jsx';
import VerdictBar from './VerdictBar.jsx';

/** "9 of 12" and the bar for one result of `getZoneAccess`. */
const AccessMeter = ({ label, access, style }) => {
  const { t } = useTranslation();
  const { counts, verdicts } = access;
  return (
    <Column gap={6} style={style}>
      <Row gap={spacing.xs} isSpread canWrap align="baseline">
        <AppText variant="small">{label}</AppText>
        <AppText weight="semiBold">
          {t('fleet.allowedOfTotal', { allowed: counts.allowed, total: verdicts.length })}
        </AppText>
      </Row>
      <VerdictBar counts={counts} />
    </Column>
  );
};

export default AccessMeter;
