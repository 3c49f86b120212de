import { createCredentialCheck } from './verdictChecks/credentialCheck.js';
import { createNoticeCheck } from './verdictChecks/noticeCheck.js';
import { createRuleCheck } from './verdictChecks/ruleCheck.js';
import { VERDICT_STATUSES } from './verdictStatus.js';
import { getActiveNotices, isZoneInForce } from './zoneStatus.js';

/**
 * @typedef {object} Verdict
 * @property {string} status One of `VERDICT_STATUSES`.
 * @property {{ code: string }[]} reasons Every finding with its records, exempted failures included.
 * @property {{ code: string }[]} warnings Findings that do not change the status.
 */

const STATUS_BY_REASON_CODE = {
  ban_notice: 'blocked',
  euro_standard_too_low: 'not_allowed',
  fuel_not_allowed: 'not_allowed',
  weight_too_high: 'not_allowed',
  vehicle_field_missing: 'indeterminate',
  manual_check_required: 'indeterminate',
  exemption_applies: 'allowed_with_exemption',
  credential_missing: 'credential_missing',
};

/** Returns the status that `reason` would give if it were the only finding. */
export const getReasonStatus = (reason) =>
  reason.is_exempted ? 'allowed_with_exemption' : STATUS_BY_REASON_CODE[reason.code];

const getWorstStatus = (reasons) => {
  let worstRank = VERDICT_STATUSES.length - 1;
  for (let index = 0; index < reasons.length; index++) {
    worstRank = Math.min(worstRank, VERDICT_STATUSES.indexOf(getReasonStatus(reasons[index])));
  }
  return VERDICT_STATUSES[worstRank];
};

/**
 * Does the part of the verdict that depends only on the zone and the date, so that a whole fleet can
 * share it. `noticesKnownThrough` is the last date whose notices are known, or null for none.
 * @returns {(vehicle: object, credentials: object[]) => Verdict}
 */
export const createVerdictEvaluator = ({
  zone,
  rules = [],
  exemptions = [],
  notices = [],
  credentialSchemes = [],
  date,
  noticesKnownThrough = date,
}) => {
  const isInForce = isZoneInForce(zone, date);
  const restrictiveNotices = getActiveNotices(notices, date).filter(({ severity }) => severity !== 'info');
  const isCredentialRequired =
    zone.required_credential && (!zone.is_credential_notice_only || restrictiveNotices.length > 0);
  const areNoticesKnown = noticesKnownThrough !== null && date <= noticesKnownThrough;

  const checks = [
    restrictiveNotices.length > 0 && createNoticeCheck(restrictiveNotices),
    isInForce && createRuleCheck({ rules, exemptions, date }),
    isInForce && isCredentialRequired && createCredentialCheck({ zone, credentialSchemes, date }),
  ].filter(Boolean);
  const zoneWarnings = [
    !isInForce && { code: 'zone_not_in_force', valid_from: zone.valid_from, valid_to: zone.valid_to },
    zone.has_daily_notices && !areNoticesKnown && { code: 'notices_not_known' },
  ].filter(Boolean);

  return (vehicle, credentials = []) => {
    const verdict = { status: 'allowed', reasons: [], warnings: zoneWarnings.slice() };
    for (let index = 0; index < checks.length; index++) checks[index](vehicle, verdict, credentials);
    verdict.status = getWorstStatus(verdict.reasons);
    return verdict;
  };
};

/**
 * Decides whether `vehicle` may enter `zone` on `date`, given the records of that zone and that vehicle.
 * @returns {Verdict}
 */
export const getEntryVerdict = ({ vehicle, credentials, ...zoneRecordsAndDate }) =>
  createVerdictEvaluator(zoneRecordsAndDate)(vehicle, credentials);
