import { addDays, getDaysBetween, getIsoWeekday } from '../../app/domain/dates.js';
import { getZoneStatus } from '../../app/domain/zoneStatus.js';
import { buildNotice, TEST_DATE } from '../support/builders.js';

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2027-03-27', 2, '2027-03-29'],
])('%s plus %i days is %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
  expect(getDaysBetween(date, expectedDate)).toBe(dayCount);
});

test('the week runs from Monday as 1 to Sunday as 7', () => {
  expect(['2027-01-11', '2027-01-17'].map(getIsoWeekday)).toEqual([1, 7]);
});

test.each([
  [[{ severity: 'info' }, { severity: 'ban' }], 'ban'],
  [[{ severity: 'info' }], 'notice'],
  [[{ lifted_at: '2027-01-11T19:00:00.000Z' }], 'normal'],
  [[{ effective_date: '2027-01-13' }], 'normal'],
])('a zone with notices %j has the status %s', (notices, expectedStatus) => {
  expect(getZoneStatus(notices.map(buildNotice), TEST_DATE)).toBe(expectedStatus);
});
