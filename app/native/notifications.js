import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const CHANNEL_ID = 'alerts';
const HAS_CHANNELS = Platform.OS === 'android';

// Without a handler, a notification that is due while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const isChannelBlocked = async () =>
  HAS_CHANNELS &&
  (await Notifications.getNotificationChannelAsync(CHANNEL_ID))?.importance ===
    Notifications.AndroidImportance.NONE;

const createTrigger = (time) =>
  time === null
    ? { channelId: CHANNEL_ID }
    : { channelId: CHANNEL_ID, type: Notifications.SchedulableTriggerInputTypes.DATE, date: time };

/** Local notifications. No push token is ever requested. */
export const notifications = {
  /** Creates or renames Android's channel. The user's own settings for it are kept. */
  setChannelName: async (name) => {
    if (!HAS_CHANNELS) return;
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
  },

  /** @returns {Promise<'granted' | 'requestable' | 'denied'>} Only the system settings can undo `denied`. */
  getPermission: async () => {
    // `status` is of no use: Android 13 reports `denied` before the first prompt.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted) return canAskAgain ? 'requestable' : 'denied';
    return (await isChannelBlocked()) ? 'denied' : 'granted';
  },
  requestPermission: () => Notifications.requestPermissionsAsync(),
  openSettings: () => Linking.openSettings(),

  /** Shows a notification at `time` (epoch milliseconds, in the future), or at once if `time` is null. */
  schedule: ({ id, time, title, body }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: createTrigger(time),
    }),
  /** Leaves out a request without a trigger, which is about to be shown and must not be cancelled. */
  listPendingIds: async () => {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.filter(({ trigger }) => trigger).map(({ identifier }) => identifier);
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  /** Removes the pending notifications and the delivered ones. */
  clear: async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  /**
   * Calls `listener` once for each press on a notification, including the one that launched the app.
   * @returns {() => void} Removes the listener.
   */
  addPressListener: (listener) => {
    const handlePress = () => {
      Notifications.clearLastNotificationResponse();
      listener();
    };
    if (Notifications.getLastNotificationResponse()) handlePress();
    const subscription = Notifications.addNotificationResponseReceivedListener(handlePress);
    return () => subscription.remove();
  },
};
