import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { spacing } from '../constants/theme.js';
import { useAccess } from '../hooks/useAccess.js';
import { useFormat } from '../hooks/useFormat.js';
import { useRefusedEdits } from '../hooks/useRefusedEdits.js';
import { useSyncStatus } from '../hooks/useSyncStatus.js';
import Banner from './Banner.jsx';
import Column from './Column.jsx';

/** The banners that hold for the whole app: stale data, an overdue payment and refused edits. */
const StatusBanners = ({ hasSyncBanner = true, style }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const { isOffline, lastError, lastSyncedAt, sync } = useSyncStatus();
  const { level, readOnlyDaysLeft } = useAccess();
  const { refusedEdits } = useRefusedEdits();
  const isStale = hasSyncBanner && Boolean(lastSyncedAt) && (isOffline || Boolean(lastError));
  const isReadOnly = level === 'read_only';
  if (!isStale && !isReadOnly && refusedEdits.length === 0) return null;
  return (
    <Column gap={spacing.sm} style={style}>
      {isStale && (
        <Banner
          tone="dark"
          icon="cloud-offline-outline"
          message={t(isOffline ? 'common.offlineDataFrom' : 'common.syncFailedDataFrom', {
            time: formatDateTime(lastSyncedAt),
          })}
          actionTitle={t('common.retry')}
          onAction={() => sync()}
        />
      )}
      {isReadOnly && (
        <Banner
          tone="warning"
          icon="time"
          message={t('common.readOnly', { count: readOnlyDaysLeft })}
          actionTitle={t('common.screen.Contract')}
          onAction={() => navigation.navigate('Contract')}
        />
      )}
      {refusedEdits.length > 0 && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t('common.notSaved', { count: refusedEdits.length })}
          actionTitle={t('common.review')}
          onAction={() => navigation.navigate('NotSaved')}
        />
      )}
    </Column>
  );
};

export default StatusBanners;
