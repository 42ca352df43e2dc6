import { colors } from '@courlis/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useIsOnline } from '../data/connectivity';

/** Returns a list's `refreshControl`. It spins for a pull only, not for a background refetch. */
export function usePullToRefresh(
  refresh: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const isOnline = useIsOnline();
  const { mutate, isPending } = useMutation({ mutationFn: () => refresh() });
  return (
    <RefreshControl
      refreshing={isPending && isOnline}
      onRefresh={() => mutate()}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceOverlay}
    />
  );
}
