import { useTranslation } from 'react-i18next';
import { useFormat } from '../hooks/useFormat.js';
import { useSyncStatus } from '../hooks/useSyncStatus.js';
import FootNote from './FootNote.jsx';

/** The time of the last sync. Shown beside every result, because results are computed from the cache. */
const DataAgeLabel = ({ style }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { lastSyncedAt, isOffline } = useSyncStatus();
  if (!lastSyncedAt) return null;
  const time = formatDateTime(lastSyncedAt);
  return isOffline ? (
    <FootNote icon="cloud-offline-outline" text={t('common.offlineDataFrom', { time })} style={style} />
  ) : (
    <FootNote icon="time-outline" text={t('common.dataFrom', { time })} style={style} />
  );
};

export default DataAgeLabel;
