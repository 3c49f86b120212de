import { getDaysBetween } from './dates.js';

const TIERS = ['basic', 'pro', 'fleet'];

const REQUIRED_TIERS = {
  vehicles: 'pro',
  verdicts: 'pro',
  watchlist: 'pro',
  checks: 'pro',
  trips: 'pro',
  alerts: 'pro',
  fleet: 'pro',
  members: 'fleet',
};

/**
 * @param {keyof typeof REQUIRED_TIERS} feature
 * @returns {'pro' | 'fleet'} The lowest tier that includes the feature.
 */
export const getRequiredTier = (feature) => {
  if (!(feature in REQUIRED_TIERS)) throw new RangeError(`Unknown feature "${feature}"`);
  return REQUIRED_TIERS[feature];
};

/** The dates can only lower the level that the server gave, so a slow clock gains nothing. */
const getAccessLevel = (contract, today) => {
  if (!contract || contract.access === 'locked') return 'locked';
  const { access, full_access_until: fullUntil, read_only_until: readOnlyUntil } = contract;
  if (access === 'full' && (fullUntil === null || today <= fullUntil)) return 'full';
  return readOnlyUntil !== null && today <= readOnlyUntil ? 'read_only' : 'locked';
};

/**
 * Applies the server's last access decision to a date, so that a contract also ends offline.
 *
 * @param {import('../api/schema.d.ts').components['schemas']['Contract'] | null} contract
 * @param {string} today `YYYY-MM-DD`
 */
export const getAccess = (contract, today) => {
  const level = getAccessLevel(contract, today);
  const tier = contract?.tier ?? null;
  const role = contract?.role ?? null;
  const isManager = role === 'manager';
  // Only the Fleet tier separates the roles.
  const canEditSharedRecords = tier === 'pro' || isManager;
  const canEdit = level === 'full';
  const hasFeature = (feature) =>
    TIERS.indexOf(tier) >= TIERS.indexOf(getRequiredTier(feature)) && level !== 'locked';

  return {
    level,
    /** Counts today: 1 on the last day. Null unless `level` is `read_only`. */
    readOnlyDaysLeft: level === 'read_only' ? getDaysBetween(today, contract.read_only_until) + 1 : null,
    tier,
    role,
    isManager,
    vehicleLimit: contract?.vehicle_limit ?? null,
    hasFeature,
    canEdit,
    canEditVehicles: canEdit && hasFeature('vehicles') && canEditSharedRecords,
    canEditTrip: (trip) =>
      canEdit && hasFeature('trips') && (canEditSharedRecords || trip.created_by === contract.user_id),
    canManageMembers: canEdit && hasFeature('members') && isManager,
  };
};
