import { addDays, toDateString } from '../app/domain/dates.js';

const VEHICLE_LIMITS = { basic: 0, pro: 10, fleet: null };
const NO_ACCESS = { past_due_since: null, access: 'locked', full_access_until: null, read_only_until: null };

const STATUS_BUILDERS = {
  active: (today) => ({
    ...NO_ACCESS,
    access: 'full',
    contract_ends: addDays(today, 365),
    full_access_until: addDays(today, 365),
  }),
  past_due: (today) => ({
    ...NO_ACCESS,
    access: 'read_only',
    contract_ends: addDays(today, 365),
    past_due_since: addDays(today, -2),
    read_only_until: addDays(today, 4),
  }),
  cancelled: (today) => ({ ...NO_ACCESS, contract_ends: addDays(today, -30) }),
  none: () => ({ ...NO_ACCESS, contract_ends: null }),
};

const assertOption = (name, value, table) => {
  if (value && !(value in table)) {
    throw new RangeError(`Unknown ${name} "${value}"; expected one of ${Object.keys(table).join(', ')}`);
  }
};

/**
 * A ContractService that answers with any tier and status. The server still applies the real
 * contract, so use it with a login whose contract allows at least as much.
 *
 * @param {{ contractService: import('../app/api/contractService.js').ContractService,
 *   tier?: 'basic' | 'pro' | 'fleet', status?: 'active' | 'past_due' | 'cancelled' | 'none' }} options
 *   `contractService` supplies the user, the organisation, and the tier or status that is left out.
 * @returns {import('../app/api/contractService.js').ContractService}
 */
export const createFakeContractService = ({ contractService, tier, status }) => {
  assertOption('tier', tier, VEHICLE_LIMITS);
  assertOption('status', status, STATUS_BUILDERS);

  return {
    getBillingPortalUrl: contractService.getBillingPortalUrl,
    getContract: async () => ({
      ...(await contractService.getContract()),
      ...(tier && { tier, vehicle_limit: VEHICLE_LIMITS[tier] }),
      ...(status && { status, ...STATUS_BUILDERS[status](toDateString(Date.now())) }),
    }),
  };
};
