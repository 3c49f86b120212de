import { randomUUID } from 'node:crypto';
import { createInvite } from '../../src/members/invites.js';
import {
  buildTripStop,
  createAccount,
  createCredential,
  createNotice,
  createTrip,
  createZone,
} from './builders.js';
import { buildCredentialBody, buildTripBody, buildVehicleBody, getTime } from './requests.js';

/** Creates one record of each kind in the organisation of `account`, and returns their ids. */
export async function createSampleRecords(pool, { orgId, userId }) {
  const colleague = await createAccount({ pool, orgId, role: 'driver', vehicles: [{}] });
  const vehicleId = colleague.vehicles[0].id;
  const zoneId = (await createZone(pool)).id;
  return {
    vehicleId,
    zoneId,
    memberId: colleague.memberId,
    noticeId: (await createNotice(pool, { zone_id: zoneId })).id,
    credentialId: (await createCredential(pool, { org_id: orgId, vehicle_id: vehicleId })).id,
    tripId: (await createTrip(pool, { org_id: orgId, created_by: userId })).id,
    inviteId: (await createInvite(pool, { orgId, role: 'driver' })).id,
  };
}

/**
 * Returns a valid `[method, path, body]` for every operation of openapi.yaml, by operation id, with
 * every optional field filled in. Sent in this order, none undoes what a later one needs.
 */
export function buildSampleRequests({
  vehicleId,
  zoneId,
  memberId,
  noticeId,
  credentialId,
  tripId,
  inviteId,
}) {
  const updated_at = getTime(1);
  const email = `${randomUUID()}@example.com`;
  const password = 'a long password';
  const code = 'AAAA-AAAA-AAAA';
  const locale = { language: 'de', time_zone: 'Europe/Vienna' };
  const vehicleDetails = {
    fuel: 'hybrid',
    engine_fuel: 'diesel',
    plate_country: 'DE',
    first_registered_on: '2020-02-29',
  };
  const credential = { vehicle_id: vehicleId, zone_id: zoneId, scheme_id: null, valid_to: '2030-01-01' };
  const points = [
    [13.4, 52.5],
    [13.5, 52.6],
  ];
  const trip = {
    vehicle_id: vehicleId,
    stops: [buildTripStop({ zone_ids: [zoneId] })],
    route: { name: 'Ring road', points, radius_m: 25, zone_ids: [zoneId] },
  };
  const settings = {
    ...locale,
    alert_time: '17:30',
    email_alerts_enabled: false,
    selected_vehicle_id: vehicleId,
  };
  const buildDelete = (path) => ['delete', `${path}?updated_at=${getTime(2)}`];

  return {
    getHealth: ['get', '/health'],
    getAppLinkPage: ['get', `/open/magic?code=${code}`],
    signInWithPassword: ['post', '/auth/password', { email, password }],
    requestMagicLink: ['post', '/auth/magic', { email }],
    verifyMagicCode: ['post', '/auth/magic/verify', { code }],
    acceptInvite: ['post', '/invites/accept', { code, email, password, ...locale }],
    getContract: ['get', '/me/contract'],
    getSyncPage: ['get', `/sync?since=${getTime(-1)}&scope_key=key`],
    geocode: ['get', '/geocode?q=Berlin'],
    setPassword: ['put', '/me/password', { password }],
    putSettings: ['put', '/me/settings', { ...settings, weight_unit: 'kg', updated_at }],
    putVehicle: ['put', `/vehicles/${vehicleId}`, buildVehicleBody(vehicleDetails)],
    putCredential: ['put', `/credentials/${credentialId}`, buildCredentialBody(credential)],
    putTrip: ['put', `/trips/${tripId}`, buildTripBody(trip)],
    putWatchedZone: ['put', `/watched-zones/${zoneId}`, { updated_at }],
    putAlertRead: ['put', `/alert-reads/${noticeId}`, { read_at: updated_at, updated_at }],
    createInvite: ['post', '/invites', { email, role: 'driver', language: 'de' }],
    changeMemberRole: ['put', `/members/${memberId}`, { role: 'driver' }],
    deleteAlertRead: buildDelete(`/alert-reads/${noticeId}`),
    deleteWatchedZone: buildDelete(`/watched-zones/${zoneId}`),
    deleteTrip: buildDelete(`/trips/${tripId}`),
    deleteCredential: buildDelete(`/credentials/${credentialId}`),
    deleteVehicle: buildDelete(`/vehicles/${vehicleId}`),
    revokeInvite: ['delete', `/invites/${inviteId}`],
    removeMember: ['delete', `/members/${memberId}`],
    deleteAccount: ['post', '/account/delete'],
    signOut: ['post', '/auth/sign-out'],
  };
}
