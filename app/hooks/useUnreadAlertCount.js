import { useDeferredValue } from 'react';

import { useAlerts } from './useAlerts.js';

/**
 * Returns the number of unread alerts, which is 0 under a contract without alerts. It is also 0 in a
 * component's first render, so that finding every trip's zones does not delay the Map's first frame.
 */
export const useUnreadAlertCount = () => {
  const isEnabled = useDeferredValue(true, false);
  return useAlerts({ isEnabled }).filter(({ isUnread }) => isUnread).length;
};
