import { getContractState } from '../../app/domain/contractState.js';
import { buildContract } from '../support/builders.js';

test.each([
  ['active', 'full', 'active'],
  ['active', 'locked', 'expired'],
  ['past_due', 'read_only', 'past_due'],
  ['past_due', 'locked', 'suspended'],
  ['cancelled', 'locked', 'cancelled'],
  ['none', 'locked', 'none'],
])('the status %s with %s access is the state %s', (status, accessLevel, expectedState) => {
  expect(getContractState(buildContract({ status }), accessLevel)).toBe(expectedState);
});

test('a user without an organisation is removed, not without a contract', () => {
  expect(getContractState(buildContract({ org_id: null, status: 'none' }), 'locked')).toBe('removed');
});
