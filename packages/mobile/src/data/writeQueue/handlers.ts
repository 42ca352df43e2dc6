import { useEffect } from 'react';
import { useIsOnline } from '../connectivity';
import { threadActionHandler } from '../threadActions';
import { startReplay } from './replay';
import type { WriteHandler } from './store';

const WRITE_HANDLERS: WriteHandler[] = [threadActionHandler];

export function useWriteQueueReplay(): void {
  const isOnline = useIsOnline();
  useEffect(() => (isOnline ? startReplay(WRITE_HANDLERS) : undefined), [isOnline]);
}
