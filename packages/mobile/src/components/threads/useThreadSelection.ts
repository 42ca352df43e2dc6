import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';
import type { ThreadListItem } from '../../data/api/generated';
import { getServices } from '../../runtime/services';

export interface ThreadSelection {
  /** The selected threads that are still listed. */
  threads: ThreadListItem[];
  toggleThread: (threadId: string) => void;
  selectAll: () => void;
  clear: () => void;
}

export function useThreadSelection(listedThreads: ThreadListItem[]): ThreadSelection {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const threads = listedThreads.filter(({ id }) => selectedIds.includes(id));
  const isSelecting = threads.length > 0;

  const toggleThread = useCallback((threadId: string) => {
    getServices().triggerHaptic('selection');
    setSelectedIds((ids) =>
      ids.includes(threadId) ? ids.filter((id) => id !== threadId) : [...ids, threadId],
    );
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds([]);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    threads,
    toggleThread,
    selectAll: () => setSelectedIds(listedThreads.map(({ id }) => id)),
    clear: () => setSelectedIds([]),
  };
}
