import { useTranslation } from 'react-i18next';
import { verdictStyles } from '../../constants/statusStyles.js';
import { spacing, tones } from '../../constants/theme.js';
import { getReasonStatus } from '../../domain/verdict.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { describeFindings } from '../../locales/verdictText.js';
import AppText from '../AppText.jsx';
import Column from '../Column.jsx';
import Icon from '../Icon.jsx';
import Row from '../Row.jsx';
import FindingActions from './FindingActions.jsx';

const WARNING_STYLE = { tone: 'warning', icon: 'warning' };

/** A verdict's reasons and warnings, each with its action. Renders nothing when there are none. */
const VerdictFindings = ({ verdict, vehicle, zoneId, style }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { lastSyncedAt } = useSyncStatus();
  const descriptions = describeFindings(verdict, { t, format, vehicle, lastSyncedAt });
  if (descriptions.length === 0) return null;
  return (
    <Column style={style}>
      {descriptions.map(({ key, finding, title, details }) => {
        const { tone, icon } = verdictStyles[getReasonStatus(finding)] ?? WARNING_STYLE;
        return (
          <Column key={key} gap={2}>
            <Row gap={spacing.sm} align="flex-start">
              <Icon name={icon} size={20} color={tones[tone].text} />
              <Column gap={2} isFlexible>
                <AppText weight="medium">{title}</AppText>
                {details.map((detail) => (
                  <AppText key={detail} variant="small">
                    {detail}
                  </AppText>
                ))}
              </Column>
            </Row>
            <FindingActions finding={finding} vehicle={vehicle} zoneId={zoneId} />
          </Column>
        );
      })}
    </Column>
  );
};

export default VerdictFindings;
