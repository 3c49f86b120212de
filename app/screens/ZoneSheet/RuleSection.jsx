import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.jsx';
import SectionLabel from '../../components/SectionLabel.jsx';
import { palette } from '../../constants/theme.js';
import { vehicleClassIcons } from '../../constants/vehicleGlyphs.js';
import { getRuleTimeline } from '../../domain/ruleTimeline.js';
import { useFormat } from '../../hooks/useFormat.js';
import { describeRequirement, describeSchedule, describeVehicleScope } from '../../locales/ruleText.js';
import CollapsibleSection from './CollapsibleSection.jsx';
import SectionItem from './SectionItem.jsx';

const MAX_LIGHT_WEIGHT_T = 3.5;

const getRuleIcon = ({ requires_manual_check, vehicle_classes, vehicle_filters }) => {
  if (requires_manual_check) return 'help-circle-outline';
  const isForLightVehicles = vehicle_filters?.some(
    (filter) => filter.gross_weight_t_lte <= MAX_LIGHT_WEIGHT_T,
  );
  return vehicleClassIcons[
    isForLightVehicles && vehicle_classes.includes('van') ? 'van' : vehicle_classes[0]
  ];
};

const RuleItem = ({ rule }) => {
  const { t } = useTranslation();
  const context = { t, format: useFormat() };
  return (
    <SectionItem icon={getRuleIcon(rule)} title={describeRequirement(rule, context)}>
      <AppText variant="label" color={palette.text}>
        {describeVehicleScope({ classes: rule.vehicle_classes, filters: rule.vehicle_filters }, context)}
      </AppText>
      <AppText variant="small">{rule.text_summary}</AppText>
      {Boolean(rule.charge_summary) && (
        <AppText variant="small">{t('verdict.payToEnter', { charge: rule.charge_summary })}</AppText>
      )}
      <AppText variant="caption">{describeSchedule(rule, context)}</AppText>
    </SectionItem>
  );
};

const renderRule = (rule) => <RuleItem key={rule.id} rule={rule} />;

/** The rules valid on `date`, followed by the dated future steps. */
const RuleSection = ({ rules, date }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { currentRules, futureSteps } = getRuleTimeline(rules, date);
  return (
    <CollapsibleSection
      icon="list"
      title={t('zone.rules.title')}
      itemCount={currentRules.length}
      isInitiallyOpen
    >
      {currentRules.length + futureSteps.length === 0 && (
        <AppText variant="small">{t('zone.rules.none')}</AppText>
      )}
      {currentRules.map(renderRule)}
      {futureSteps.map((step) => (
        <Fragment key={step.startDate}>
          <SectionLabel title={t('zone.rules.from', { date: formatDate(step.startDate) })} />
          {step.rules.map(renderRule)}
        </Fragment>
      ))}
    </CollapsibleSection>
  );
};

export default RuleSection;
