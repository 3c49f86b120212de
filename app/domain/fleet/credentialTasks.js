import { getCredentialKey, getCredentialWarnings } from '../credentialState.js';
import { getReasonStatus } from '../verdict.js';

/**
 * One credential to buy or renew, for all vehicles that need it.
 * @typedef {object} CredentialTask
 * @property {string} key
 * @property {'missing' | 'expiring'} type
 * @property {{ kind: string, scheme_id: string | null, zone_id: string | null }} credential
 * @property {object[]} vehicles
 * @property {string[]} zoneIds The zones that require it; empty for `expiring`.
 * @property {string | null} expiresOn The earliest last day of validity; null for `missing`.
 */

const createTaskGroups = (type) => {
  const groupsByKey = new Map();
  const getGroup = (credential) => {
    const key = `${type}:${getCredentialKey(credential)}`;
    if (!groupsByKey.has(key)) {
      groupsByKey.set(key, {
        key,
        type,
        credential,
        vehicles: new Set(),
        zoneIds: new Set(),
        expiresOn: null,
      });
    }
    return groupsByKey.get(key);
  };
  const toTasks = () =>
    [...groupsByKey.values()]
      .filter(({ vehicles }) => vehicles.size > 0)
      .map((group) => ({ ...group, vehicles: [...group.vehicles], zoneIds: [...group.zoneIds] }));
  return { getGroup, toTasks };
};

/** A credential does not help a vehicle that the zone's rules exclude anyway. */
const findUsefulMissingReason = ({ reasons }) => {
  const reason = reasons.find(({ code }) => code === 'credential_missing');
  return reason && !reasons.some((other) => getReasonStatus(other) === 'not_allowed') ? reason : undefined;
};

/** A zone's first accepted scheme is its own. Without one, the credential is tied to the zone. */
const toRequiredCredential = ({ kind, schemes }, zoneId) => ({
  kind,
  scheme_id: schemes[0]?.id ?? null,
  zone_id: schemes[0] ? null : zoneId,
});

const getMissingTasks = (vehicles, zoneAccesses) => {
  const { getGroup, toTasks } = createTaskGroups('missing');
  for (const { zoneId, verdicts } of zoneAccesses) {
    let group;
    verdicts.forEach((verdict, index) => {
      const reason = verdict.status !== 'allowed' && findUsefulMissingReason(verdict);
      if (!reason) return;
      group ??= getGroup(toRequiredCredential(reason, zoneId));
      group.vehicles.add(vehicles[index]);
    });
    group?.zoneIds.add(zoneId);
  }
  return toTasks().sort((first, second) => second.vehicles.length - first.vehicles.length);
};

const getExpiringTasks = (vehicles, verdictLookup, today) => {
  const { getGroup, toTasks } = createTaskGroups('expiring');
  for (const vehicle of vehicles) {
    const warnings = getCredentialWarnings(verdictLookup.getVehicleCredentials(vehicle.id), today);
    for (const { credential } of warnings.filter(({ state }) => state === 'expiring')) {
      const group = getGroup(credential);
      group.vehicles.add(vehicle);
      if (!group.expiresOn || credential.valid_to < group.expiresOn) group.expiresOn = credential.valid_to;
    }
  }
  return toTasks().sort((first, second) => Date.parse(first.expiresOn) - Date.parse(second.expiresOn));
};

/**
 * Returns the credentials that are missing in one of `zoneAccesses` (results of `getZoneAccess` for
 * `vehicles`), then those that expire within 30 days.
 * @returns {CredentialTask[]}
 */
export const getCredentialTasks = ({ vehicles, zoneAccesses, verdictLookup, today }) => [
  ...getMissingTasks(vehicles, zoneAccesses),
  ...getExpiringTasks(vehicles, verdictLookup, today),
];
