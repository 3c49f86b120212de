import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../hooks/useSyncStatus.js';
import Button from './Button.jsx';
import EmptyState from './EmptyState.jsx';
import SkeletonList from './SkeletonList.jsx';

/** Shown in place of any list or verdict while the cache is incomplete. */
const IncompleteCacheState = () => {
  const { t } = useTranslation();
  const { isSyncing, isOffline, lastError, sync } = useSyncStatus();
  if (!isOffline && !lastError) return <SkeletonList message={t('common.cache.loading')} />;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline' : 'alert'}
      tone="warning"
      title={t(isOffline ? 'common.cache.offlineTitle' : 'common.cache.errorTitle')}
      message={t(isOffline ? 'common.cache.offlineMessage' : 'common.cache.errorMessage')}
    >
      <Button icon="refresh" title={t('common.tryAgain')} isBusy={isSyncing} onPress={() => sync()} />
    </EmptyState>
  );
};

export default IncompleteCacheState;
