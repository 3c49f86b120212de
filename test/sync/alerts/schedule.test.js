import { createAlertDevice, setTime } from '../../support/alertDevice.js';
import { buildContract, buildNotice, buildTrip, buildZone } from '../../support/builders.js';

const ALERT_TIME = new Date('2027-01-11T18:00+01:00');
const LONG_BAN = buildNotice({ effective_until: '2027-12-31' });

const createDeviceWithBan = ({ records, ...options } = {}) =>
  createAlertDevice({ records: { notices: [buildNotice()], ...records }, ...options });

describe('the daily notification', () => {
  it('names the zone at the alert time while the app stays closed', async () => {
    const { notifications } = await createDeviceWithBan();
    setTime('2027-01-11T17:59+01:00');
    expect(notifications.listDelivered()).toEqual([]);
    setTime(ALERT_TIME);
    expect(notifications.listDelivered()).toMatchObject([
      {
        title: 'Driving ban tomorrow: Berlin',
        body: 'Tue 12 Jan · Ban: Berlin\nTraffic ban because of air pollution.',
      },
    ]);
  });

  it('groups every zone of a day, bans first', async () => {
    const severities = { Antwerp: 'info', Brussels: 'restriction', Turin: 'ban', Lille: 'ban', Paris: 'ban' };
    const names = Object.keys(severities);
    const { notifications } = await createAlertDevice({
      records: {
        zones: names.map((name) => buildZone({ id: name, name })),
        watched_zones: names.map((id) => ({ id })),
        notices: names.map((id) => buildNotice({ id, zone_id: id, severity: severities[id] })),
      },
    });
    const [{ title, body }, ...otherRequests] = notifications.listPending();
    expect(otherRequests).toEqual([]);
    expect(title).toBe('Driving ban tomorrow: Lille, Paris +1');
    expect(body.split('\n')).toEqual([
      'Tue 12 Jan · Ban: Lille, Paris, Turin',
      'Tue 12 Jan · Restriction: Brussels',
      'Tue 12 Jan · Notice: Antwerp',
    ]);
  });

  it('repeats each evening for a notice of several days', async () => {
    const notices = [buildNotice({ effective_until: '2027-01-13' })];
    const { listPendingTimes } = await createAlertDevice({ records: { notices } });
    expect(listPendingTimes()).toEqual([ALERT_TIME, new Date('2027-01-12T18:00+01:00')]);
  });

  it("stays within iOS's limit of 64 pending notifications", async () => {
    const { listPendingTimes } = await createAlertDevice({ records: { notices: [LONG_BAN] } });
    expect(listPendingTimes()).toHaveLength(60);
  });

  it('ends with the last day of the contract', async () => {
    const contract = buildContract({ full_access_until: '2027-01-12' });
    const { listPendingTimes } = await createAlertDevice({ contract, records: { notices: [LONG_BAN] } });
    expect(listPendingTimes().at(-1)).toEqual(new Date('2027-01-12T18:00+01:00'));
  });

  it('ends 7 days after the trip that made the zone relevant', async () => {
    const { listPendingTimes } = await createAlertDevice({
      records: { notices: [LONG_BAN], watched_zones: [], trips: [buildTrip({ date: '2027-01-06' })] },
    });
    expect(listPendingTimes().at(-1)).toEqual(new Date('2027-01-13T18:00+01:00'));
  });

  it.each([
    ['there is no notice', { records: { notices: [] } }],
    ['the zone is not watched', { records: { watched_zones: [] } }],
    ['the ban was lifted', { records: { notices: [buildNotice({ lifted_at: '2027-01-11T05:00:00Z' })] } }],
    ['notifications are switched off', { settings: { notifications_enabled: false } }],
    ['the permission is denied', { permission: 'denied' }],
    ['the tier is Basic', { contract: buildContract({ tier: 'basic' }) }],
  ])('is not sent when %s', async (_name, options) => {
    const { notifications, crashReporter } = await createDeviceWithBan(options);
    expect(notifications.schedule).not.toHaveBeenCalled();
    expect(crashReporter.reportError).not.toHaveBeenCalled();
  });

  it('is in the chosen language when the background task schedules it', async () => {
    const phone = await createAlertDevice({ settings: { language: 'de', follows_device_language: false } });
    phone.publish(buildNotice());
    await phone.runBackgroundTaskAt('2027-01-11T15:10+01:00');
    expect(phone.notifications.listPending()).toMatchObject([{ title: 'Morgen Fahrverbot: Berlin' }]);
  });
});

describe('rescheduling', () => {
  it('follows an offline change of the watchlist', async () => {
    const { api, device, flushUpdates, listPendingTimes } = await createDeviceWithBan();
    api.setOffline(true);
    await device.remove('watched_zones', 'zone-1');
    await flushUpdates();
    expect(listPendingTimes()).toEqual([]);
  });

  it('follows a new trip', async () => {
    const phone = await createDeviceWithBan({ records: { watched_zones: [] } });
    await phone.device.save('trips', buildTrip());
    await phone.flushUpdates();
    expect(phone.listPendingTimes()).toEqual([ALERT_TIME]);
  });

  it('follows a new alert time', async () => {
    const { device, flushUpdates, listPendingTimes } = await createDeviceWithBan();
    await device.runtime.updateSettings({ alert_time: '20:30' });
    await flushUpdates();
    expect(listPendingTimes()).toEqual([new Date('2027-01-11T20:30+01:00')]);
  });

  it("follows the device's language", async () => {
    const { locale, notifications, syncAt } = await createDeviceWithBan();
    locale.language = 'de';
    await syncAt('2027-01-11T08:00+01:00');
    expect(notifications.listPending()).toMatchObject([{ title: 'Morgen Fahrverbot: Berlin' }]);
  });

  it.each([
    ['is downgraded to Basic', { tier: 'basic' }],
    ['is locked', { access: 'locked' }],
  ])('cancels everything when the contract %s', async (_name, changes) => {
    const { api, syncAt, listPendingTimes } = await createDeviceWithBan();
    api.setContract(buildContract(changes));
    await syncAt('2027-01-11T08:00+01:00');
    expect(listPendingTimes()).toEqual([]);
  });

  it('clears pending and delivered notifications at sign-out', async () => {
    const { device, notifications } = await createAlertDevice({
      time: '2027-01-11T19:00+01:00',
      records: { notices: [LONG_BAN] },
    });
    await device.runtime.account.signOut();
    expect([...notifications.listPending(), ...notifications.listDelivered()]).toEqual([]);
  });

  it('leaves an unchanged notification alone', async () => {
    const { notifications, runBackgroundTaskAt } = await createDeviceWithBan();
    await runBackgroundTaskAt('2027-01-11T08:00+01:00');
    expect(notifications.schedule).toHaveBeenCalledTimes(1);
  });

  it('restores a notification that the system has dropped', async () => {
    const { notifications, syncAt, listPendingTimes } = await createDeviceWithBan();
    await notifications.clear();
    await syncAt('2027-01-11T08:00+01:00');
    expect(listPendingTimes()).toEqual([ALERT_TIME]);
  });

  it('keeps the notification while the cache is unreadable and the phone is offline', async () => {
    const { api, device, runBackgroundTaskAt, listPendingTimes } = await createDeviceWithBan();
    device.listStoredKeys('cache').forEach((key) => device.storage.rows.delete(key));
    api.setOffline(true);
    await runBackgroundTaskAt('2027-01-11T08:00+01:00');
    expect(device.getData().isCacheComplete).toBe(false);
    expect(listPendingTimes()).toEqual([ALERT_TIME]);
  });

  it('keeps the notification while the keychain is locked', async () => {
    const { device, runBackgroundTaskAt, listPendingTimes } = await createDeviceWithBan();
    device.secureStore.getItem = () => Promise.reject(new Error('The keychain is locked'));
    await runBackgroundTaskAt('2027-01-11T08:00+01:00');
    expect(listPendingTimes()).toEqual([ALERT_TIME]);
  });
});
