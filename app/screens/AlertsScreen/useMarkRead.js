import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../context/FeedbackContext.jsx';
import { createAlertRead } from '../../domain/alerts/alertList.js';
import { useEdits } from '../../hooks/useEdits.js';

/** Returns `markRead(alerts)`, which saves the unread ones among `alerts` as read. It never rejects. */
export const useMarkRead = () => {
  const { t } = useTranslation();
  const { saveRecords } = useEdits();
  const { showToast } = useFeedback();

  return useCallback(
    async (alerts) => {
      const alertReads = alerts
        .filter(({ isUnread }) => isUnread)
        .map(({ notice }) => createAlertRead(notice));
      if (alertReads.length === 0) return;
      await saveRecords('alert_reads', alertReads).catch(() =>
        showToast(t('alerts.markReadFailed'), 'danger'),
      );
    },
    [saveRecords, showToast, t],
  );
};
