import { getAccess, getRequiredTier } from '../../app/domain/access.js';
import { buildContract, buildTrip, TEST_DATE } from '../support/builders.js';

const getAccessFor = (overrides, today = TEST_DATE) => getAccess(buildContract(overrides), today);
const PAST_DUE = { access: 'read_only', full_access_until: null, read_only_until: '2027-01-14' };

describe('access level', () => {
  it('is locked without a contract', () => {
    expect(getAccess(null, TEST_DATE).level).toBe('locked');
  });

  it.each([
    ['2027-01-12', 'full'],
    ['2027-01-13', 'locked'],
  ])('on %s is %s for a contract that ends on 2027-01-12', (today, level) => {
    expect(getAccessFor({ full_access_until: '2027-01-12' }, today).level).toBe(level);
  });

  it('stays full for an active contract with no end', () => {
    expect(getAccessFor({ full_access_until: null }).level).toBe('full');
  });

  it.each([
    ['2027-01-08', 'read_only', 7],
    ['2027-01-14', 'read_only', 1],
    ['2027-01-15', 'locked', null],
  ])('on %s is %s with %s days left when payment is overdue', (today, level, readOnlyDaysLeft) => {
    expect(getAccessFor(PAST_DUE, today)).toMatchObject({ level, readOnlyDaysLeft });
  });

  it('stays locked when the clock is set back to before the end', () => {
    const contract = { access: 'locked', full_access_until: '2026-12-31' };
    expect(getAccessFor(contract, '2026-06-01').level).toBe('locked');
  });
});

describe('features', () => {
  it.each([
    ['basic', 'alerts', false],
    ['basic', 'verdicts', false],
    ['pro', 'alerts', true],
    ['pro', 'members', false],
    ['fleet', 'members', true],
  ])('%s includes %s: %s', (tier, feature, expected) => {
    expect(getAccessFor({ tier }).hasFeature(feature)).toBe(expected);
  });

  it('are all off under a locked contract', () => {
    expect(getAccessFor({ access: 'locked' }).hasFeature('alerts')).toBe(false);
  });

  it('throws for an unknown name', () => {
    expect(() => getRequiredTier('teleport')).toThrow('Unknown feature "teleport"');
  });
});

describe('editing', () => {
  it.each([
    ['basic', 'manager', false],
    ['pro', 'driver', true],
    ['fleet', 'driver', false],
    ['fleet', 'manager', true],
  ])('a %s %s can edit vehicles and the trips of others: %s', (tier, role, expected) => {
    const access = getAccessFor({ tier, role });
    expect(access.canEditVehicles).toBe(expected);
    expect(access.canEditTrip(buildTrip({ created_by: 'user-2' }))).toBe(expected);
  });

  it('lets a Fleet driver edit their own trip', () => {
    expect(getAccessFor({ role: 'driver' }).canEditTrip(buildTrip())).toBe(true);
  });

  it('is off while the contract is read-only', () => {
    expect(getAccessFor(PAST_DUE)).toMatchObject({
      canEdit: false,
      canEditVehicles: false,
      canManageMembers: false,
    });
  });
});
