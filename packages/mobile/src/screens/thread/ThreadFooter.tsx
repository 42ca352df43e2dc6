import { Button, IconButton, Row } from '@courlis/ui';
import type { ReactNode } from 'react';
import type { ThreadDetail, ThreadMessage } from '../../data/api/generated';
import { DraftReplyButton } from '../ai/DraftReplyButton';
import { FollowUpRuleButton } from '../followUps/FollowUpRuleButton';
import { useReplyActions } from './useReplyActions';

export function ThreadFooter({
  thread,
  message,
}: {
  thread: ThreadDetail;
  message: ThreadMessage;
}): ReactNode {
  const { reply, replyAll, forward } = useReplyActions(message);
  return (
    <Row gap="sm">
      <Button {...reply} icon={replyAll ? undefined : reply.icon} variant="primary" flex />
      <DraftReplyButton message={message} isIconOnly={!!replyAll} />
      {replyAll && <IconButton {...replyAll} outlined />}
      <FollowUpRuleButton thread={thread} />
      <IconButton {...forward} outlined />
    </Row>
  );
}
