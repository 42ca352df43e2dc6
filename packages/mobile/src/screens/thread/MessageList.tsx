import { colors, IconAvatar, spacing, Text, Touchable } from '@courlis/ui';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet } from 'react-native';
import { HeightObserver } from '../../components/HeightObserver';
import type { ThreadMessage } from '../../data/api/generated';
import { MessageItem } from './MessageItem';

const MAX_EXPANDED_COUNT = 4;
const MIN_HIDDEN_COUNT = 2;
const REVEAL_STEP = 25;

/** Returns the last message and the recent unread ones. */
function listExpandedMessages(messages: ThreadMessage[]): ThreadMessage[] {
  return messages
    .slice(-MAX_EXPANDED_COUNT)
    .filter((message) => message.unread || message === messages.at(-1));
}

/** The first message stays visible, and so does the one before the first expanded message. */
function getInitialHiddenCount(messages: ThreadMessage[]): number {
  const [firstExpanded] = listExpandedMessages(messages);
  const hiddenCount = messages.findIndex((message) => message === firstExpanded) - 2;
  return hiddenCount >= MIN_HIDDEN_COUNT ? hiddenCount : 0;
}

/** Returns the first expanded message. New mail changes it; marking the thread as read does not. */
function useTargetMessageId(messages: ThreadMessage[]): string | undefined {
  const current = { id: listExpandedMessages(messages)[0]?.id, messageCount: messages.length };
  const [target, setTarget] = useState(current);
  if (target.messageCount !== current.messageCount) {
    setTarget(current);
  }
  return target.id;
}

interface MessageListProps {
  messages: ThreadMessage[];
  /** Reports the position of the message to read first. */
  onTargetLayout: (event: LayoutChangeEvent) => void;
}

/** Shows the first and the recent messages. Those between them are rendered on request. */
export function MessageList({ messages, onTargetLayout }: MessageListProps): ReactNode {
  const { t } = useTranslation('thread');
  const [hiddenCount, setHiddenCount] = useState(() => getInitialHiddenCount(messages));
  const expandedMessages = listExpandedMessages(messages);
  const targetId = useTargetMessageId(messages);

  function renderMessage(message: ThreadMessage): ReactNode {
    const isExpanded = expandedMessages.includes(message);
    return (
      <HeightObserver
        key={message.id}
        onChange={(event) => message.id === targetId && onTargetLayout(event)}
      >
        <MessageItem message={message} isInitiallyExpanded={isExpanded} />
      </HeightObserver>
    );
  }

  return (
    <>
      {messages.slice(0, 1).map(renderMessage)}
      {hiddenCount > 0 && (
        <Touchable
          onPress={() => setHiddenCount(Math.max(0, hiddenCount - REVEAL_STEP))}
          style={styles.revealButton}
        >
          <IconAvatar icon={ChevronsUpDown} size={32} />
          <Text variant="captionStrong" color="textSecondary">
            {t('earlierMessages', { count: hiddenCount })}
          </Text>
        </Touchable>
      )}
      {messages.slice(1 + hiddenCount).map(renderMessage)}
    </>
  );
}

const styles = StyleSheet.create({
  revealButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
