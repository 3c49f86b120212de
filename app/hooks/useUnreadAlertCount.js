import { useAlerts } from './useAlerts.js';

/** Returns the number of unread alerts, which is 0 under a contract without alerts. */
export const useUnreadAlertCount = () => useAlerts().filter(({ isUnread }) => isUnread).length;
