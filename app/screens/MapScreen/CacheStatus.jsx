import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Button from '../../components/Button.jsx';
import ListRow from '../../components/ListRow.jsx';
import { palette } from '../../constants/theme.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';

/** Says why the map has no zones while the cache is incomplete, so that it is not read as "no zones". */
const CacheStatus = () => {
  const { t } = useTranslation();
  const { isSyncing, isOffline, lastError, sync } = useSyncStatus();
  if (!isOffline && !lastError) {
    return (
      <ListRow
        leading={
          <ActivityIndicator aria-label={t('common.loading')} color={palette.accent} style={styles.spinner} />
        }
        title={t('common.cache.loading')}
      />
    );
  }
  return (
    <>
      <ListRow
        icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        tone="warning"
        title={t(isOffline ? 'common.cache.offlineTitle' : 'common.cache.errorTitle')}
        subtitle={t(isOffline ? 'common.cache.offlineMessage' : 'common.cache.errorMessage')}
      />
      <Button icon="refresh" title={t('common.tryAgain')} isBusy={isSyncing} onPress={() => sync()} />
    </>
  );
};

const styles = StyleSheet.create({
  spinner: { width: 36 },
});

export default CacheStatus;
