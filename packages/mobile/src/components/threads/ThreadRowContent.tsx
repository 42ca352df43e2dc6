import {
  Avatar,
  colors,
  Column,
  fonts,
  Icon,
  IconAvatar,
  radius,
  Row,
  SCREEN_MARGIN,
  spacing,
  Text,
} from '@courlis/ui';
import Check from 'lucide-react-native/icons/check';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ThreadListItem } from '../../data/api/generated';
import { formatRelativeTime } from '../../i18n/formats';
import { HighlightedText } from './HighlightedText';
import { SentimentDot } from './SentimentDot';
import { ThreadIndicators } from './ThreadIndicators';

function SenderLine({ thread, name }: { thread: ThreadListItem; name: string }): ReactNode {
  return (
    <Row gap="xs" align="baseline">
      <Text
        variant="bodyStrong"
        color={thread.unread ? 'text' : 'textSecondary'}
        numberOfLines={1}
        style={[styles.name, thread.unread && styles.unreadName]}
      >
        <HighlightedText text={name} words={thread.searchMatch?.words} />
      </Text>
      {thread.messageCount > 1 && (
        <Text variant="figureSmall" color="textTertiary">
          {thread.messageCount}
        </Text>
      )}
      <Text variant="figureSmall" color="textTertiary" style={styles.time}>
        {formatRelativeTime(thread.lastMessageAt)}
      </Text>
    </Row>
  );
}

function SubjectLine({ thread }: { thread: ThreadListItem }): ReactNode {
  const { t } = useTranslation('inbox');
  return (
    <Row gap="xs">
      <Text
        variant="bodySmall"
        color={thread.unread ? 'text' : 'textSecondary'}
        numberOfLines={1}
        flex
      >
        <HighlightedText
          text={thread.subject || t('noSubject')}
          words={thread.searchMatch?.words}
        />
      </Text>
      {thread.hasAttachments && (
        <View role="img" aria-label={t('row.hasAttachment')}>
          <Icon source={Paperclip} size={13} color="textTertiary" />
        </View>
      )}
      {thread.starred && (
        <View role="img" aria-label={t('row.starred')}>
          <Icon source={Star} size={13} color="warning" filled />
        </View>
      )}
    </Row>
  );
}

interface ThreadRowContentProps {
  thread: ThreadListItem;
  isSelected?: boolean;
}

export function ThreadRowContent({ thread, isSelected }: ThreadRowContentProps): ReactNode {
  const { t } = useTranslation('inbox');
  const [correspondent] = thread.participants;
  const name = correspondent?.name || correspondent?.address || t('unknownSender');
  const snippet = thread.isLastSentByUser
    ? t('row.ownSnippet', { snippet: thread.snippet })
    : thread.snippet;
  return (
    <Row gap="md" align="flex-start" style={[styles.row, isSelected && styles.selected]}>
      {thread.unread && <View role="img" aria-label={t('row.unread')} style={styles.unreadMark} />}
      <View>
        {isSelected ? <IconAvatar icon={Check} tone="primary" /> : <Avatar name={name} />}
        {thread.sentiment && (
          <View style={styles.sentiment}>
            <SentimentDot sentiment={thread.sentiment} size={9} />
          </View>
        )}
      </View>
      <Column flex>
        <SenderLine thread={thread} name={name} />
        <SubjectLine thread={thread} />
        <Text variant="caption" color="textTertiary" numberOfLines={1}>
          <HighlightedText
            text={thread.searchMatch?.excerpt ?? snippet}
            words={thread.searchMatch?.words}
          />
        </Text>
        <ThreadIndicators thread={thread} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  selected: { backgroundColor: colors.surfaceRaised },
  unreadMark: {
    position: 'absolute',
    top: spacing.lg,
    bottom: spacing.lg,
    left: 0,
    width: 3,
    borderTopRightRadius: radius.tag,
    borderBottomRightRadius: radius.tag,
    backgroundColor: colors.primary,
  },
  sentiment: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: colors.background,
  },
  name: { flexShrink: 1 },
  unreadName: { fontFamily: fonts.semiBold },
  time: { flexShrink: 0, marginLeft: 'auto', paddingLeft: spacing.xs },
});
