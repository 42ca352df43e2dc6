import { Column, DetailSkeleton, Screen, ScrollContent, spacing, Text } from '@courlis/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import { ActivityCard } from '../../components/tracking/ActivityCard';
import type { ThreadDetail, ThreadMessage, TranslationLanguage } from '../../data/api/generated';
import { useThreadQuery } from '../../data/threads';
import type { RootScreenProps } from '../../navigation/routes';
import { SummaryCard } from '../ai/SummaryCard';
import { ThreadLanguageContext, TranslateButton } from '../ai/ThreadTranslation';
import { ThreadOutbox } from '../outbox/ThreadOutbox';
import { MessageList } from './MessageList';
import { SubscriptionBanner } from './SubscriptionBanner';
import { ThreadFooter } from './ThreadFooter';
import { ThreadHeaderActions } from './ThreadHeaderActions';
import { ThreadTags } from './ThreadTags';
import { useMarkAsRead } from './useMarkAsRead';
import { useMessageScrolling } from './useMessageScrolling';

/** A reply goes to the last person who wrote, not to a bounce or an out-of-office. */
function findReplyTarget(messages: ThreadMessage[]): ThreadMessage | undefined {
  return messages.filter(({ kind }) => kind === 'human').at(-1) ?? messages.at(-1);
}

function ThreadContent({ thread }: { thread: ThreadDetail }): ReactNode {
  const { t } = useTranslation('inbox');
  const { scrollViewProps, handleTargetLayout } = useMessageScrolling();
  const hasActivity = thread.intentScore > 0 || thread.messages.some(({ tracked }) => tracked);
  return (
    <ScrollContent {...scrollViewProps} contentContainerStyle={styles.content}>
      <Column gap="md" style={styles.overview}>
        <Column gap="sm">
          <Text role="heading" selectable variant="heading">
            {thread.subject || t('noSubject')}
          </Text>
          <ThreadTags thread={thread} />
        </Column>
        <SubscriptionBanner thread={thread} />
        <SummaryCard thread={thread} />
        {hasActivity && (
          <ActivityCard
            events={thread.trackingEvents}
            score={thread.intentScore}
            scoreBreakdown={thread.scoreBreakdown}
          />
        )}
      </Column>
      <MessageList messages={thread.messages} onTargetLayout={handleTargetLayout} />
      <Column gap="md">
        <ThreadOutbox threadId={thread.id} />
      </Column>
    </ScrollContent>
  );
}

export function ThreadScreen({ route }: RootScreenProps<'Thread'>): ReactNode {
  const { threadId } = route.params;
  const query = useThreadQuery(threadId);
  const replyTarget = findReplyTarget(query.data?.messages ?? []);
  const [language, setLanguage] = useState<TranslationLanguage>();
  useMarkAsRead(query.data);

  return (
    <ThreadLanguageContext value={language}>
      <Screen
        header={
          <StackHeader>
            {query.data && <TranslateButton onChange={setLanguage} />}
            {query.data && <ThreadHeaderActions thread={query.data} />}
          </StackHeader>
        }
        footer={
          query.data && replyTarget && <ThreadFooter thread={query.data} message={replyTarget} />
        }
      >
        <OfflineBanner />
        <QueryView query={query} skeleton={<DetailSkeleton />}>
          {(thread) => <ThreadContent key={thread.id} thread={thread} />}
        </QueryView>
      </Screen>
    </ThreadLanguageContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  overview: { paddingBottom: spacing.md },
});
