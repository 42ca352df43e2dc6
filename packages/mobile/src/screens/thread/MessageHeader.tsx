import { Avatar, Column, Icon, MIN_TOUCH_SIZE, Row, spacing, Text, Touchable } from '@courlis/ui';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ThreadMessage } from '../../data/api/generated';
import { useMailboxListQuery } from '../../data/mailboxes';
import { formatRelativeTime } from '../../i18n/formats';
import { MessageMenu } from './MessageMenu';

interface MessageHeaderProps {
  message: ThreadMessage;
  isExpanded: boolean;
  onToggle: () => void;
}

function RecipientLine({ message }: { message: ThreadMessage }): ReactNode {
  const { t } = useTranslation('thread');
  const ownAddresses = useMailboxListQuery().data?.map(({ address }) => address);
  const names = [...message.to, ...message.cc, ...message.bcc].map((address) =>
    ownAddresses?.includes(address)
      ? t('recipients.me')
      : (message.recipientNames[address] ?? address),
  );
  return (
    <Text variant="caption" color="textTertiary" numberOfLines={1}>
      {names.length > 0
        ? t('recipients.list', { names: names.join(', ') })
        : t('recipients.hidden')}
    </Text>
  );
}

export function MessageHeader({ message, isExpanded, onToggle }: MessageHeaderProps): ReactNode {
  const { t } = useTranslation(['thread', 'inbox']);
  const senderName = message.fromName || message.from || t('inbox:unknownSender');
  const sender = (
    <Text variant="bodyStrong" color={isExpanded ? 'text' : 'textSecondary'} numberOfLines={1}>
      {message.sentByUser ? t('you') : senderName}
    </Text>
  );
  const hasFiles = message.attachments.some(({ isInline }) => !isInline);
  return (
    <Row>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.toggle}>
        <Avatar name={senderName} size={32} />
        {isExpanded ? (
          <Column flex>
            {sender}
            <RecipientLine message={message} />
          </Column>
        ) : (
          <Text variant="caption" color="textTertiary" numberOfLines={1} flex>
            {sender}
            &ensp;{message.snippet}
          </Text>
        )}
        {hasFiles && !isExpanded && <Icon source={Paperclip} size={13} color="textTertiary" />}
        <Text variant="figureSmall" color="textTertiary">
          {formatRelativeTime(message.sentAt)}
        </Text>
      </Touchable>
      {isExpanded && <MessageMenu message={message} title={senderName} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
});
