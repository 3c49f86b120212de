import { getReasonStatus } from '../domain/verdict.js';
import { getStatusRank } from '../domain/verdictStatus.js';

const FAILING_STATUSES = ['blocked', 'not_allowed'];

/** Returns the verdict's status in words. A missing credential is named by its kind. */
export const getVerdictTitle = (verdict, t) => {
  const kind = verdict.reasons?.find(({ code }) => code === 'credential_missing')?.kind;
  return verdict.status === 'credential_missing' && kind
    ? t(`verdict.credentialMissing.${kind}`)
    : t(`verdict.status.${verdict.status}`);
};

/** Returns the hours of a refusal when every failing rule and ban is limited to some hours, and otherwise null. */
export const getVerdictHours = (verdict) => {
  const timeWindows = verdict.reasons
    .filter((reason) => FAILING_STATUSES.includes(getReasonStatus(reason)))
    .map(({ rule, notice }) => (rule ?? notice).time_window);
  return timeWindows.length > 0 && timeWindows.every(Boolean) ? [...new Set(timeWindows)].join('\n') : null;
};

const describeRuleFailure = (rule, title, t) => ({
  title,
  details: [
    rule.text_summary,
    rule.time_window,
    rule.charge_summary && t('verdict.payToEnter', { charge: rule.charge_summary }),
  ],
});

export const describeLeadTime = (dayCount, t) =>
  dayCount === 0 ? t('verdict.sameDay') : dayCount && t('verdict.leadTime', { count: dayCount });

const describersByCode = {
  ban_notice: ({ notice }, { t }) => ({
    title: t('verdict.reason.ban'),
    details: [notice.summary, notice.time_window],
  }),
  euro_standard_too_low: ({ rule }, { t, format, vehicle }) =>
    describeRuleFailure(
      rule,
      t('verdict.reason.euroStandard', {
        required: format.formatEuroStandard(rule.min_euro_standard, vehicle.class),
        actual: format.formatEuroStandard(vehicle.euro_standard, vehicle.class),
      }),
      t,
    ),
  fuel_not_allowed: ({ rule }, { t }) =>
    describeRuleFailure(
      rule,
      t('verdict.reason.fuel', {
        fuels: rule.fuels_allowed.map((fuel) => t(`common.fuel.${fuel}`)).join(', '),
      }),
      t,
    ),
  weight_too_high: ({ rule }, { t, format, vehicle }) =>
    describeRuleFailure(
      rule,
      t('verdict.reason.weight', {
        limit: format.formatWeight(rule.max_weight_t),
        actual: format.formatWeight(vehicle.gross_weight_t),
      }),
      t,
    ),
  vehicle_field_missing: ({ field }, { t }) => ({ title: t(`verdict.missingField.${field}`), details: [] }),
  manual_check_required: ({ rule }, { t }) => describeRuleFailure(rule, t('verdict.reason.manualCheck'), t),
  exemption_applies: ({ exemption }, { t }) => ({
    title: t('verdict.reason.exemption'),
    details: [exemption.description],
  }),
  credential_missing: ({ kind, schemes }, { t, format }) => ({
    title: t('verdict.reason.credential', {
      names: format.formatAlternatives(schemes.map(({ name }) => name)) || t(`common.credentialKind.${kind}`),
    }),
    details: [describeLeadTime(schemes[0]?.lead_time_days, t)],
  }),
  restriction_notice: ({ notice }, { t }) => ({
    title: t('verdict.warning.restriction'),
    details: [notice.summary, notice.time_window],
  }),
  zone_not_in_force: (_warning, { t }) => ({ title: t('verdict.warning.notInForce'), details: [] }),
  notices_not_known: (_warning, { t, format, lastSyncedAt }) => ({
    title: t('verdict.warning.noticesNotKnown', { time: format.formatDateTime(lastSyncedAt) }),
    details: [],
  }),
};

const getReasonRank = (reason) => getStatusRank(getReasonStatus(reason));

/**
 * Words a verdict's reasons, worst first, and then its warnings. Findings that read the same appear once.
 * @param {{ t: Function, format: object, vehicle: object, lastSyncedAt: string }} context
 * @returns {{ key: string, finding: object, title: string, details: string[] }[]}
 */
export const describeFindings = (verdict, context) => {
  const reasons = [...verdict.reasons].sort((first, second) => getReasonRank(first) - getReasonRank(second));
  // "No ban announced" would contradict the ban above it.
  const warnings = verdict.warnings.filter(
    ({ code }) => code !== 'notices_not_known' || verdict.status !== 'blocked',
  );
  const descriptions = [...reasons, ...warnings].map((finding) => {
    const { title, details } = describersByCode[finding.code](finding, context);
    return { key: [title, ...details].join(), finding, title, details: details.filter(Boolean) };
  });
  return [...new Map(descriptions.map((description) => [description.key, description])).values()];
};
