import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useColors } from '@/theme';

/** Pull to refresh for every query on screen. `topOffset` clears whatever overlaps the scroll view's top. */
export function useRefreshControl(topOffset = 0) {
  const colors = useColors();
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries() {
    setIsRefreshing(true);
    await queryClient.invalidateQueries();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQueries}
      progressViewOffset={topOffset}
      tintColor={colors.gold}
      colors={[colors.primary]}
      // Above the colour that a hero extends into the overscroll area.
      style={{ zIndex: 1 }}
    />
  );
}
