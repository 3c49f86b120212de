import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.jsx';
import Column from '../../components/Column.jsx';
import IconTile from '../../components/IconTile.jsx';
import MetricRow from '../../components/MetricRow.jsx';
import Row from '../../components/Row.jsx';
import { contractStyles } from '../../constants/contractStyles.js';
import { palette, tones } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen.js';

/** The headline, explanation, tier, status and renewal date. `state` is from `getContractState`. */
const ContractSummary = ({ contract, state }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isCompact = useIsCompactScreen();
  const { tone, icon } = contractStyles[state];
  const formatOptionalDate = (date) => (date ? formatDate(date) : t('contract.noDate'));
  return (
    <>
      <Row>
        <IconTile icon={icon} tone={tone} size={isCompact ? 44 : 56} />
        <Column gap={0} isFlexible>
          <AppText variant={isCompact ? 'title' : 'display'} role="heading">
            {t(`contract.headline.${state}`)}
          </AppText>
          <AppText color={palette.textSecondary}>{contract.organisation_name ?? contract.email}</AppText>
        </Column>
      </Row>
      <AppText variant={isCompact ? 'small' : 'body'} color={palette.textSecondary}>
        {t(`contract.explanation.${state}`, { date: formatOptionalDate(contract.read_only_until) })}
      </AppText>
      {state !== 'removed' && (
        <MetricRow
          metrics={[
            { label: t('contract.tier'), value: t(`common.tier.${contract.tier}`) },
            { label: t('contract.status'), value: t(`contract.state.${state}`), color: tones[tone].text },
            { label: t('contract.renewalDate'), value: formatOptionalDate(contract.contract_ends) },
          ]}
        />
      )}
    </>
  );
};

export default ContractSummary;
