import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOnline } from '../../stores/connectionStore';
import { usePalette } from '../../theme';

/** Returns a pull-to-refresh control that spins only after a pull, not on background refetches. */
export function useRefreshControl(onRefresh) {
  const color = usePalette().tones.primary.foreground;
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={color}
      colors={[color]}
    />
  );
}
