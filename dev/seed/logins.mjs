export { TEST_PASSWORD } from '../../server/test/support/builders.js';

/** The seeded organisations by key. `endsInDays` defaults to a year. */
export const ORGANISATIONS = {
  fleet: { name: 'Example Freight & Coaches', tier: 'fleet', vehicleCount: 14 },
  pro: { name: 'Example Couriers', tier: 'pro', vehicleCount: 6 },
  basic: { name: 'Example Tours', tier: 'basic' },
  empty: { name: 'Example Haulage', tier: 'pro' },
  large: { name: 'Example Logistics Group', tier: 'fleet', vehicleCount: 500 },
  pastDue: { name: 'Example Removals', tier: 'fleet', status: 'past_due', vehicleCount: 5 },
  expired: { name: 'Example Transit', tier: 'pro', endsInDays: -10 },
  cancelled: { name: 'Example Express', tier: 'pro', status: 'cancelled', endsInDays: -30 },
  none: { name: 'Example Cargo', tier: 'basic', status: 'none', endsInDays: null },
};

/** The test logins. All have TEST_PASSWORD. */
export const LOGINS = [
  ['manager', 'fleet', 'manager', 'Fleet manager, 14 vehicles'],
  ['driver', 'fleet', 'driver', 'Fleet driver in the same organisation'],
  ['pro', 'pro', 'manager', 'Pro manager, 6 vehicles'],
  ['pro-driver', 'pro', 'driver', 'Pro driver in the same organisation'],
  ['basic', 'basic', 'manager', 'Basic'],
  ['empty', 'empty', 'manager', 'Pro, no vehicles'],
  ['large', 'large', 'manager', 'Fleet, 500 vehicles'],
  ['past-due', 'pastDue', 'manager', 'Past due, read-only'],
  ['expired', 'expired', 'manager', 'Contract ended'],
  ['cancelled', 'cancelled', 'manager', 'Contract cancelled'],
  ['none', 'none', 'manager', 'No contract'],
].map(([name, organisationKey, role, description]) => ({
  email: `${name}@example.com`,
  organisationKey,
  role,
  description,
}));
