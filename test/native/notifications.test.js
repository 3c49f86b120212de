import * as Notifications from 'expo-notifications';
import { parseTrigger } from 'expo-notifications/build/scheduleNotificationAsync';
import { Platform } from 'react-native';
import { notifications } from '../../app/native/notifications.js';

// Only the functions that reach the phone are replaced. The constants and the trigger parser are real.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const isAndroid = Platform.OS === 'android';

const scheduleAt = async (time) => {
  await notifications.schedule({ id: 'alert-1', time, title: 'Title', body: 'Body' });
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  return { ...request, trigger: parseTrigger(request.trigger) };
};

it('schedules a date trigger on the alerts channel', async () => {
  expect(await scheduleAt(1_800_000_000_000)).toEqual({
    identifier: 'alert-1',
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { type: 'date', timestamp: 1_800_000_000_000, channelId: 'alerts' },
  });
});

it('shows a notification without a time at once', async () => {
  const { trigger } = await scheduleAt(null);
  expect(trigger).toEqual(isAndroid ? { type: 'channel', channelId: 'alerts' } : null);
});

it('lists the ids of the notifications that wait for a time', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'alert-1', trigger: { type: 'timeInterval', seconds: 60 } },
    { identifier: 'alert-2', trigger: null },
  ]);
  expect(await notifications.listPendingIds()).toEqual(['alert-1']);
});

it('shows a notification while the app is open', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

it('creates the channel on Android only', async () => {
  await notifications.setChannelName('Bans');
  const expectedCall = ['alerts', { name: 'Bans', importance: Notifications.AndroidImportance.HIGH }];
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(isAndroid ? [expectedCall] : []);
});

it.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['requestable', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['requestable', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
])('reports the permission as %s for %j', async (expectedPermission, response) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await notifications.getPermission()).toBe(expectedPermission);
});

it('treats a blocked Android channel as a denied permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getNotificationChannelAsync.mockResolvedValueOnce({
    importance: Notifications.AndroidImportance.NONE,
  });
  expect(await notifications.getPermission()).toBe(isAndroid ? 'denied' : 'granted');
});

it('reports and clears the press that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: {} });
  const listener = jest.fn();
  notifications.addPressListener(listener);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports a press while the app is running', () => {
  const listener = jest.fn();
  notifications.addPressListener(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse({ notification: {} });
  expect(listener).toHaveBeenCalledTimes(1);
});
