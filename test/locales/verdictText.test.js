import { getEntryVerdict } from '../../app/domain/verdict.js';
import { describeFindings, getVerdictHours } from '../../app/locales/verdictText.js';
import { TEST_DATE, buildNotice, buildRule, buildVehicle, buildZone } from '../support/builders.js';
import { createTextContext } from '../support/textContext.js';

const vehicle = buildVehicle({ euro_standard: 5 });
const context = { ...createTextContext(), vehicle, lastSyncedAt: new Date(2027, 0, 11, 7, 0) };

const getVerdict = (records) => getEntryVerdict({ vehicle, zone: buildZone(), date: TEST_DATE, ...records });
const buildFailingRule = (fields) => buildRule({ min_euro_standard: 6, ...fields });

test('the headline carries the hours when every failing rule has them', () => {
  expect(getVerdictHours(getVerdict({ rules: [buildFailingRule({ time_window: '08:00–20:00' })] }))).toBe(
    '08:00–20:00',
  );
});

test('the headline carries no hours when one failure applies all day', () => {
  const verdict = getVerdict({
    rules: [buildFailingRule()],
    notices: [buildNotice({ time_window: '05:30–24:00' })],
  });

  expect(getVerdictHours(verdict)).toBeNull();
});

test('a failure with a charge says that one can pay to enter', () => {
  const [finding] = describeFindings(
    getVerdict({ rules: [buildFailingRule({ charge_summary: '£100 a day' })] }),
    context,
  );

  expect(finding.details).toContain('You can pay to enter: £100 a day');
});

test('the worst finding comes first', () => {
  const verdict = getVerdict({
    rules: [buildRule({ id: 'manual', requires_manual_check: true }), buildFailingRule()],
  });

  expect(describeFindings(verdict, context).map(({ finding }) => finding.code)).toEqual([
    'euro_standard_too_low',
    'manual_check_required',
  ]);
});

test('a day whose notices are not known says that a ban may still come', () => {
  const verdict = getVerdict({
    zone: buildZone({ has_daily_notices: true }),
    noticesKnownThrough: '2027-01-11',
  });

  expect(describeFindings(verdict, context)[0].title).toBe(
    'No ban announced as of 07:00; one may still come',
  );
});
