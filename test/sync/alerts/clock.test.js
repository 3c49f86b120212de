import { createAlertDevice, setTime } from '../../support/alertDevice.js';
import { buildNotice } from '../../support/builders.js';

const BAN_TITLE = 'Driving ban tomorrow: Berlin';

const createDeviceWithBan = ({ notice, ...options } = {}) =>
  createAlertDevice({ records: { notices: [buildNotice(notice)] }, ...options });

describe('midnight', () => {
  it("does not repeat the evening's ban as today's", async () => {
    const phone = await createDeviceWithBan();
    await phone.runBackgroundTaskAt('2027-01-12T00:01+01:00');
    expect(phone.listDeliveredTitles()).toEqual([BAN_TITLE]);
  });

  it.each([
    ['2027-01-11T23:59+01:00', BAN_TITLE],
    ['2027-01-12T00:00+01:00', 'Driving ban today: Berlin'],
  ])('makes a ban that arrives at %s read "%s"', async (time, expectedTitle) => {
    const phone = await createDeviceWithBan({ time });
    expect(phone.listDeliveredTitles()).toEqual([expectedTitle]);
  });

  it('as the alert time announces the day after the one that begins', async () => {
    const phone = await createDeviceWithBan({
      notice: { effective_date: '2027-01-13' },
      settings: { alert_time: '00:00' },
    });
    expect(phone.listPendingTimes()).toEqual([new Date('2027-01-12T00:00+01:00')]);
  });
});

describe('daylight saving', () => {
  const spring = {
    time: '2027-03-26T23:00+01:00',
    notice: { effective_date: '2027-03-28', effective_until: '2027-03-29' },
  };
  const autumn = {
    time: '2027-10-29T23:00+02:00',
    notice: { effective_date: '2027-10-31', effective_until: '2027-11-01' },
  };

  it.each([
    ['keeps 18:00 when it starts', spring, '18:00', ['2027-03-27T18:00+01:00', '2027-03-28T18:00+02:00']],
    ['keeps 18:00 when it ends', autumn, '18:00', ['2027-10-30T18:00+02:00', '2027-10-31T18:00+01:00']],
    ['moves a skipped time forward', spring, '02:30', ['2027-03-27T02:30+01:00', '2027-03-28T03:30+02:00']],
  ])('%s', async (_name, options, alertTime, expectedTimes) => {
    const phone = await createDeviceWithBan({ ...options, settings: { alert_time: alertTime } });
    expect(phone.listPendingTimes()).toEqual(expectedTimes.map((time) => new Date(time)));
  });

  it('alerts once at a time that occurs twice', async () => {
    const phone = await createDeviceWithBan({
      time: autumn.time,
      notice: { effective_date: '2027-11-01' },
      settings: { alert_time: '02:30' },
    });
    expect(phone.listPendingTimes()).toEqual([new Date('2027-10-31T02:30+02:00')]);
    await phone.syncAt('2027-10-31T02:10+01:00');
    await phone.syncAt('2027-10-31T02:40+01:00');
    expect(phone.listDeliveredTitles()).toEqual([BAN_TITLE]);
  });
});

describe('a change of time zone', () => {
  it('moves the notification to the new local time, offline too', async () => {
    const phone = await createDeviceWithBan();
    phone.api.setOffline(true);
    phone.locale.timeZone = 'Europe/London';
    await phone.syncAt('2027-01-11T12:00Z');
    expect(phone.listPendingTimes()).toEqual([new Date('2027-01-11T18:00Z')]);
  });

  it('eastwards past the alert time announces at once, once', async () => {
    const phone = await createDeviceWithBan();
    phone.locale.timeZone = 'Europe/Bucharest';
    await phone.syncAt('2027-01-11T18:30+02:00');
    expect(phone.listDeliveredTitles()).toEqual([BAN_TITLE]);
    expect(phone.listPendingTimes()).toEqual([]);
  });

  it('westwards to before the alert time does not repeat the notification', async () => {
    const phone = await createDeviceWithBan();
    phone.locale.timeZone = 'Europe/London';
    await phone.syncAt('2027-01-11T17:15Z');
    setTime('2027-01-11T18:00Z');
    expect(phone.listDeliveredTitles()).toEqual([BAN_TITLE]);
  });

  it("westwards across midnight does not repeat the previous day's ban", async () => {
    const phone = await createDeviceWithBan();
    await phone.syncAt('2027-01-13T00:10+01:00');
    phone.locale.timeZone = 'Europe/London';
    await phone.syncAt('2027-01-12T23:20Z');
    expect(phone.listDeliveredTitles()).toEqual([BAN_TITLE]);
  });
});
