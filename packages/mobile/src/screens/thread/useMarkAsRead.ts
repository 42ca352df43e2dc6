import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { ThreadDetail } from '../../data/api/generated';
import { enqueueThreadAction } from '../../data/threadActions';

/** Marks the visible thread as read, once for each new message, so that a refusal cannot loop. */
export function useMarkAsRead(thread: ThreadDetail | undefined): void {
  const markedMessageId = useRef<string | undefined | null>(null);
  useFocusEffect(
    useCallback(() => {
      const lastMessageId = thread?.messages.at(-1)?.id;
      if (thread?.unread && markedMessageId.current !== lastMessageId) {
        markedMessageId.current = lastMessageId;
        enqueueThreadAction([thread], { type: 'unread', unread: false });
      }
    }, [thread]),
  );
}
