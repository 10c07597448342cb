import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useRuntime } from '../../features/runtime/useRuntime';
import { requestSync } from '../../features/sync/syncActions';
import { useColors } from '../../theme/useColors';

/** Returns the `refreshControl` of a scroll view that syncs when it is pulled down. */
export function useSyncRefreshControl() {
  const runtime = useRuntime();
  const { brand, card } = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await requestSync(runtime);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={brand}
      colors={[brand]}
      progressBackgroundColor={card}
    />
  );
}
