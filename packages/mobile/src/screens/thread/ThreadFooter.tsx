import { Button, IconButton, Row } from '@courlis/ui';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { ThreadDetail, ThreadMessage } from '../../data/api/generated';
import { DraftReplyButton } from '../ai/DraftReplyButton';
import { FollowUpRuleButton } from '../followUps/FollowUpRuleButton';
import { useReplyActions } from './useReplyActions';

const MIN_WIDTH_FOR_FIVE_BUTTONS = 360;

export function ThreadFooter({
  thread,
  message,
}: {
  thread: ThreadDetail;
  message: ThreadMessage;
}): ReactNode {
  const { reply, replyAll, forward } = useReplyActions(message);
  const { width, fontScale } = useWindowDimensions();
  // The message's own menu also offers Forward.
  const showsForward = !replyAll || width / fontScale >= MIN_WIDTH_FOR_FIVE_BUTTONS;
  return (
    <Row gap="sm">
      <Button {...reply} icon={replyAll ? undefined : reply.icon} variant="primary" flex />
      <DraftReplyButton message={message} isIconOnly={!!replyAll} />
      {replyAll && <IconButton {...replyAll} outlined />}
      <FollowUpRuleButton thread={thread} />
      {showsForward && <IconButton {...forward} outlined />}
    </Row>
  );
}
