/** In ascending order: each tier includes the features of those before it. */
export const TIERS = ['basic', 'pro', 'fleet'];

const READ_ONLY_DAY_COUNT = 7;
const DAY_MS = 86_400_000;
const VEHICLE_LIMITS = { basic: 0, pro: 10, fleet: null };

/** Returns the UTC date of `time` plus `dayOffset` days as `YYYY-MM-DD`. Contracts run on UTC dates. */
export function getUtcDate(time = Date.now(), dayOffset = 0) {
  return new Date(new Date(time).getTime() + dayOffset * DAY_MS).toISOString().slice(0, 10);
}

/** Returns how many vehicles `tier` includes; null is unlimited. */
export function getVehicleLimit(tier) {
  return VEHICLE_LIMITS[tier];
}

/**
 * Decides what an organisation's contract allows on the date `today`. Both returned dates are inclusive.
 * @returns {{ access: 'full' | 'read_only' | 'locked', full_access_until: ?string, read_only_until: ?string }}
 */
export function getContractAccess({ contract_status, contract_ends, past_due_since }, today) {
  if (contract_status === 'active') {
    const hasEnded = contract_ends !== null && today > contract_ends;
    return { access: hasEnded ? 'locked' : 'full', full_access_until: contract_ends, read_only_until: null };
  }
  if (contract_status === 'past_due') {
    const lastDate = getUtcDate(past_due_since, READ_ONLY_DAY_COUNT - 1);
    const access = today > lastDate ? 'locked' : 'read_only';
    return { access, full_access_until: null, read_only_until: lastDate };
  }
  return { access: 'locked', full_access_until: null, read_only_until: null };
}
