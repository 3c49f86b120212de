import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { palette } from '../constants/theme.js';
import { useSyncStatus } from '../hooks/useSyncStatus.js';

/** Pull to refresh, for a list's `refreshControl`. It spins only for a sync that the user asked for. */
const SyncRefreshControl = (controlProps) => {
  const { sync } = useSyncStatus();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshData = async () => {
    setIsRefreshing(true);
    await sync();
    setIsRefreshing(false);
  };
  return (
    <RefreshControl
      {...controlProps}
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={palette.accent}
      colors={[palette.accent]}
    />
  );
};

export default SyncRefreshControl;
