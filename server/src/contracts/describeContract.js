import { getVehicleLimit } from './access.js';

/** Returns the API's Contract record for a signed-in `account`. */
export function describeContract(account, config) {
  return {
    user_id: account.user_id,
    email: account.email,
    has_password: account.has_password,
    role: account.role,
    org_id: account.org_id,
    organisation_name: account.organisation_name,
    tier: account.tier,
    status: account.contract_status,
    contract_ends: account.contract_ends,
    past_due_since: account.past_due_since,
    access: account.access,
    full_access_until: account.full_access_until,
    read_only_until: account.read_only_until,
    vehicle_limit: account.tier ? getVehicleLimit(account.tier) : 0,
    billing_portal_url: config.billingPortalUrl,
  };
}
