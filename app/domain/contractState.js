/**
 * Names the contract's state for the user. The stored `status` is not enough: an `active` contract
 * expires and a `past_due` one is suspended by the date alone.
 *
 * @param {import('../api/schema.d.ts').components['schemas']['Contract']} contract
 * @param {'full' | 'read_only' | 'locked'} accessLevel Today's level, from `getAccess`.
 * @returns {'active' | 'past_due' | 'suspended' | 'expired' | 'cancelled' | 'none' | 'removed'}
 */
export const getContractState = ({ org_id, status }, accessLevel) => {
  if (org_id === null) return 'removed';
  if (accessLevel !== 'locked') return status;
  return { active: 'expired', past_due: 'suspended' }[status] ?? status;
};
