import { useTranslation } from 'react-i18next';
import { useDataStore } from './useDataStore.js';
import { useFormat } from './useFormat.js';

/** Returns the text that qualifies a `getZoneAccess` result whose day may still get a ban, or null. */
export const usePendingBanText = (access) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const isBanPending = Boolean(access) && !access.areNoticesKnown && access.counts.blocked === 0;
  const lastSyncedAt = useDataStore((state) => (isBanPending ? state.lastSyncedAt : null));
  return isBanPending ? t('verdict.warning.noticesNotKnown', { time: formatDateTime(lastSyncedAt) }) : null;
};
