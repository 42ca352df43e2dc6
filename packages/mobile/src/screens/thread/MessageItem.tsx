import { Banner, colors, Column, Skeleton, SkeletonLines, spacing } from '@courlis/ui';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ErrorBanner } from '../../components/ErrorBanner';
import type { ThreadMessage } from '../../data/api/generated';
import { useMessageContentQuery } from '../../data/threadMessages';
import { TranslatableBody } from '../ai/ThreadTranslation';
import { hasCalendarPart, InvitationCard } from '../calendar/InvitationCard';
import { SecureMessageBody } from '../secureMessages/SecureMessageBody';
import { MessageBody } from './MessageBody';
import { MessageHeader } from './MessageHeader';

function DeferredMessageBody({ messageId }: { messageId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: message, error, isPaused, refetch } = useMessageContentQuery(messageId);
  if (message?.presentation) {
    return <MessageBody message={message} presentation={message.presentation} />;
  }
  if (isPaused) {
    return <Banner icon={CloudOff} message={t('offline.message')} />;
  }
  if (error) {
    return <ErrorBanner error={error} onRetry={() => void refetch()} />;
  }
  return (
    <Skeleton>
      <SkeletonLines />
    </Skeleton>
  );
}

function MessageContent({ message }: { message: ThreadMessage }): ReactNode {
  if (message.encrypted) {
    return <SecureMessageBody message={message} />;
  }
  return message.presentation ? (
    <MessageBody message={message} presentation={message.presentation} />
  ) : (
    <DeferredMessageBody messageId={message.id} />
  );
}

interface MessageItemProps {
  message: ThreadMessage;
  isInitiallyExpanded: boolean;
}

function MessageItemView({ message, isInitiallyExpanded }: MessageItemProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <Column gap="sm" style={[styles.item, isExpanded && styles.expanded]}>
      <MessageHeader
        message={message}
        isExpanded={isExpanded}
        onToggle={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && hasCalendarPart(message) && <InvitationCard messageId={message.id} />}
      {isExpanded && (
        <TranslatableBody message={message}>
          <MessageContent message={message} />
        </TranslatableBody>
      )}
    </Column>
  );
}

export const MessageItem = memo(MessageItemView);

const styles = StyleSheet.create({
  item: { paddingVertical: 6, borderTopWidth: 1, borderTopColor: colors.divider },
  expanded: { paddingBottom: spacing.lg },
});
