import { createAlertDevice, setTime } from '../../support/alertDevice.js';
import { buildNotice } from '../../support/builders.js';

const BAN_TITLE = 'Driving ban tomorrow: Berlin';
const LATE_TIMESTAMP = '2027-01-11T18:30:00.000Z';

const createDeviceWithNotice = (fields) => createAlertDevice({ records: { notices: [buildNotice(fields)] } });

describe('a late notice', () => {
  it('is announced at the next sync, once, across restarts', async () => {
    const phone = await createAlertDevice();
    phone.publish(buildNotice({ published_at: LATE_TIMESTAMP }));
    await phone.runBackgroundTaskAt('2027-01-11T19:45+01:00');
    expect(phone.listDeliveredTitles()).toEqual([BAN_TITLE]);
    await phone.syncAt('2027-01-11T19:50+01:00');
    await phone.runBackgroundTaskAt('2027-01-11T21:00+01:00');
    expect(phone.listDeliveredTitles()).toEqual([BAN_TITLE]);
  });

  it('is announced without the notices that the daily notification had', async () => {
    const phone = await createDeviceWithNotice();
    phone.publish(buildNotice({ id: 'notice-2', severity: 'restriction', summary: 'Speed limit.' }));
    await phone.syncAt('2027-01-11T19:45+01:00');
    expect(phone.notifications.listDelivered()[1]).toMatchObject({
      title: 'Restriction tomorrow: Berlin',
      body: 'Tue 12 Jan · Restriction: Berlin\nSpeed limit.',
    });
  });

  it('for today is announced at once, before the alert time too', async () => {
    const phone = await createDeviceWithNotice({ effective_date: '2027-01-11' });
    expect(phone.listDeliveredTitles()).toEqual(['Driving ban today: Berlin']);
  });

  it('is announced when the permission is granted afterwards', async () => {
    const phone = await createAlertDevice({ permission: 'denied', records: { notices: [buildNotice()] } });
    await phone.syncAt('2027-01-11T19:00+01:00');
    phone.notifications.permission = 'granted';
    await phone.syncAt('2027-01-11T19:05+01:00');
    expect(phone.listDeliveredTitles()).toEqual([BAN_TITLE]);
  });

  it('is not lost when the system refuses it once', async () => {
    const phone = await createAlertDevice();
    phone.notifications.schedule.mockRejectedValueOnce(new Error('Failed to schedule the notification'));
    phone.publish(buildNotice());
    await phone.syncAt('2027-01-11T19:00+01:00');
    await phone.syncAt('2027-01-11T19:05+01:00');
    expect(phone.crashReporter.reportError).toHaveBeenCalledTimes(1);
    expect(phone.listDeliveredTitles()).toEqual([BAN_TITLE]);
  });
});

describe('the daily notification', () => {
  it('is not repeated when the alert time is then moved later', async () => {
    const phone = await createDeviceWithNotice();
    setTime('2027-01-11T18:10+01:00');
    await phone.device.runtime.updateSettings({ alert_time: '20:00' });
    await phone.flushUpdates();
    setTime('2027-01-11T20:00+01:00');
    expect(phone.listDeliveredTitles()).toEqual([BAN_TITLE]);
  });

  it('is shown once when a sync finds that the system has delayed it', async () => {
    const phone = await createDeviceWithNotice();
    phone.notifications.deliveryDelayMs = 30 * 60_000;
    await phone.syncAt('2027-01-11T18:10+01:00');
    expect(phone.listDeliveredTitles()).toEqual([BAN_TITLE]);
    expect(phone.listPendingTimes()).toEqual([]);
  });
});

describe('a correction', () => {
  const correctedNotice = buildNotice({ summary: 'Diesel only.', published_at: LATE_TIMESTAMP });

  it('of an announced notice is announced at once, once', async () => {
    const phone = await createDeviceWithNotice();
    phone.publish(correctedNotice);
    await phone.syncAt('2027-01-11T19:45+01:00');
    await phone.runBackgroundTaskAt('2027-01-11T20:00+01:00');
    expect(phone.listDeliveredTitles()).toEqual([BAN_TITLE, `Correction – ${BAN_TITLE}`]);
  });

  it('before the alert time only changes the daily notification', async () => {
    const phone = await createDeviceWithNotice();
    phone.publish(correctedNotice);
    await phone.syncAt('2027-01-11T16:00+01:00');
    setTime('2027-01-11T18:00+01:00');
    expect(phone.notifications.listDelivered()).toMatchObject([
      { title: BAN_TITLE, body: expect.stringContaining('Diesel only.') },
    ]);
  });
});

describe('lifting', () => {
  const liftedBan = buildNotice({ lifted_at: LATE_TIMESTAMP });

  it('of an announced ban is announced at once, once', async () => {
    const phone = await createDeviceWithNotice();
    phone.publish(liftedBan);
    await phone.syncAt('2027-01-11T19:45+01:00');
    await phone.runBackgroundTaskAt('2027-01-12T06:00+01:00');
    expect(phone.notifications.listDelivered().slice(1)).toMatchObject([
      { title: 'Tomorrow’s ban lifted: Berlin', body: expect.stringContaining('usual rules') },
    ]);
  });

  it('of a ban that was never announced is silent', async () => {
    const phone = await createDeviceWithNotice();
    phone.publish(liftedBan);
    await phone.syncAt('2027-01-11T16:00+01:00');
    await phone.syncAt('2027-01-11T19:00+01:00');
    expect(phone.listDeliveredTitles()).toEqual([]);
  });

  it('is not claimed when the user only stops watching the zone', async () => {
    const phone = await createDeviceWithNotice();
    setTime('2027-01-11T19:00+01:00');
    await phone.device.remove('watched_zones', 'zone-1');
    await phone.flushUpdates();
    expect(phone.listDeliveredTitles()).toEqual([BAN_TITLE]);
  });

  it('does not hide that the ban is published again', async () => {
    const phone = await createDeviceWithNotice();
    phone.publish(liftedBan);
    await phone.syncAt('2027-01-11T19:45+01:00');
    phone.publish(buildNotice({ published_at: '2027-01-11T19:00:00.000Z' }));
    await phone.syncAt('2027-01-11T20:15+01:00');
    expect(phone.listDeliveredTitles()).toEqual([BAN_TITLE, 'Tomorrow’s ban lifted: Berlin', BAN_TITLE]);
  });
});
