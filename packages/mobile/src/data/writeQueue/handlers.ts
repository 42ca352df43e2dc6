import { useEffect } from 'react';
import { sendHandler } from '../compose/sending';
import { useIsOnline } from '../connectivity';
import { dealMoveHandler } from '../deals';
import { draftDeletionHandler } from '../drafts';
import { threadActionHandler } from '../threadActions';
import { startReplay } from './replay';
import type { WriteHandler } from './store';

const WRITE_HANDLERS: WriteHandler[] = [
  dealMoveHandler,
  threadActionHandler,
  sendHandler,
  draftDeletionHandler,
];

export function useWriteQueueReplay(): void {
  const isOnline = useIsOnline();
  useEffect(() => (isOnline ? startReplay(WRITE_HANDLERS) : undefined), [isOnline]);
}
