import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { zoneTypeIcons } from '../constants/statusStyles.js';
import { spacing } from '../constants/theme.js';
import { useFormat } from '../hooks/useFormat.js';
import { getVerdictTitle } from '../locales/verdictText.js';
import Badge from './Badge.jsx';
import ListRow from './ListRow.jsx';
import Row from './Row.jsx';
import VerdictBadge from './verdict/VerdictBadge.jsx';
import ZoneStatusBadge from './ZoneStatusBadge.jsx';

/**
 * A zone with its type, any ban or notice, and an optional `verdict`.
 * `status` is null for a zone that is not in force.
 */
const ZoneRow = ({ zone, status, verdict, hasCountry = false, ...rowProps }) => {
  const { t } = useTranslation();
  const { formatCountry } = useFormat();
  const subtitle = [hasCountry && formatCountry(zone.country), t(`common.zoneType.${zone.type}`)]
    .filter(Boolean)
    .join(' · ');
  const statusText = status ? t(`common.zoneStatus.${status}`) : t('map.notInForce');
  const label = [zone.name, subtitle, verdict && getVerdictTitle(verdict, t), statusText]
    .filter(Boolean)
    .join(', ');
  return (
    <ListRow
      icon={zoneTypeIcons[zone.type]}
      title={zone.name}
      subtitle={subtitle}
      label={label}
      {...rowProps}
    >
      {(verdict || status !== 'normal') && (
        <Row gap={6} canWrap style={styles.badges}>
          {verdict && <VerdictBadge verdict={verdict} />}
          {status && status !== 'normal' && <ZoneStatusBadge status={status} />}
          {!status && <Badge text={statusText} icon="calendar-outline" />}
        </Row>
      )}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  badges: { marginTop: spacing.xs },
});

export default ZoneRow;
