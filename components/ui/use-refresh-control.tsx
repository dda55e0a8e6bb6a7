import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { showToast } from '@/services/toast';

/** Spins only during a refresh that the user pulled, not during background refetches. */
export function useRefreshControl(onRefresh?: () => unknown) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refreshContent = async () => {
    // An offline refetch is paused, so the spinner would never stop.
    if (!onlineManager.isOnline()) return showToast(t('needsConnection'), 'warning');
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={colors.primary}
      colors={[colors.controlEdge]}
      progressBackgroundColor={colors.paper}
    />
  );
}
