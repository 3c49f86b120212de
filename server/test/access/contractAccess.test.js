import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getContractAccess } from '../../src/contracts/access.js';

const ACTIVE = { contract_status: 'active', contract_ends: '2027-03-31', past_due_since: null };
const PAST_DUE = { ...ACTIVE, contract_status: 'past_due', past_due_since: '2027-02-25' };

test('an active contract counts through its last day', () => {
  const expected = { access: 'full', full_access_until: '2027-03-31', read_only_until: null };
  assert.deepEqual(getContractAccess(ACTIVE, '2027-03-31'), expected);
});

test('an active contract is locked on the day after its end', () => {
  assert.equal(getContractAccess(ACTIVE, '2027-04-01').access, 'locked');
});

test('an active contract without an end date stays open', () => {
  assert.equal(getContractAccess({ ...ACTIVE, contract_ends: null }, '2099-01-01').access, 'full');
});

test('a past-due contract is read-only on its seventh day', () => {
  const expected = { access: 'read_only', full_access_until: null, read_only_until: '2027-03-03' };
  assert.deepEqual(getContractAccess(PAST_DUE, '2027-03-03'), expected);
});

test('a past-due contract is locked on its eighth day', () => {
  assert.equal(getContractAccess(PAST_DUE, '2027-03-04').access, 'locked');
});
