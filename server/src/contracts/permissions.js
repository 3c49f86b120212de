import { HttpError } from '../http/HttpError.js';
import { TIERS } from './access.js';

/** What each action needs. On Pro every member has a manager's rights over the fleet. */
const PERMISSIONS = {
  readZones: { minimumTier: 'basic', isReadOnlySafe: true },
  readFleet: { minimumTier: 'pro', isReadOnlySafe: true },
  readMembers: { minimumTier: 'fleet', isReadOnlySafe: true, isManagerOnly: true },
  markAlertsRead: { minimumTier: 'pro', isReadOnlySafe: true },
  editWatchlist: { minimumTier: 'pro' },
  editOwnTrips: { minimumTier: 'pro' },
  editAllTrips: { minimumTier: 'pro', isManagerOnly: true },
  editVehicles: { minimumTier: 'pro', isManagerOnly: true },
  editMembers: { minimumTier: 'fleet', isManagerOnly: true },
};

function getRefusalCode({ access, tier, role }, permission) {
  const { minimumTier, isReadOnlySafe, isManagerOnly } = PERMISSIONS[permission];
  if (access === 'locked') return 'contract_locked';
  if (access === 'read_only' && !isReadOnlySafe) return 'contract_read_only';
  if (TIERS.indexOf(tier) < TIERS.indexOf(minimumTier)) return 'tier_required';
  if (isManagerOnly && tier === 'fleet' && role !== 'manager') return 'role_required';
  return null;
}

/** @param {keyof PERMISSIONS} permission */
export function hasPermission(account, permission) {
  return getRefusalCode(account, permission) === null;
}

/** Throws the 403 that says why `account` lacks `permission`, if it does. */
export function assertPermission(account, permission) {
  const code = getRefusalCode(account, permission);
  if (code) throw new HttpError(code);
}

/** Returns middleware that calls `assertPermission` for the signed-in account. */
export function requirePermission(permission) {
  return (request, response, next) => {
    assertPermission(request.account, permission);
    next();
  };
}
