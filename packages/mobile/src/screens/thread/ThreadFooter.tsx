import { Button, IconButton, Row } from '@courlis/ui';
import type { ReactNode } from 'react';
import type { ThreadMessage } from '../../data/api/generated';
import { useReplyActions } from './useReplyActions';

export function ThreadFooter({ message }: { message: ThreadMessage }): ReactNode {
  const { reply, replyAll, forward } = useReplyActions(message);
  return (
    <Row gap="sm">
      <Button {...reply} variant="primary" flex />
      {replyAll && <IconButton {...replyAll} outlined />}
      <IconButton {...forward} outlined />
    </Row>
  );
}
