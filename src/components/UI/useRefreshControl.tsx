import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { usePalette } from '../../theme/theme';

/** Pull to refresh, spinning until `onRefresh` settles. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const startRefresh = () => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl refreshing={isRefreshing} onRefresh={startRefresh} tintColor={palette.secondaryText} />
  );
}
