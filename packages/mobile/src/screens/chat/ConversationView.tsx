import {
  Chip,
  ChipBar,
  colors,
  ConversationSkeleton,
  IconButton,
  radius,
  Screen,
  SCREEN_MARGIN,
  spacing,
  Text,
} from '@courlis/ui';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import type { ChatMessageResponse } from '../../data/api/generated';
import {
  isUnfinished,
  useAskMutation,
  useChatMessagesQuery,
  useChatProgressEvents,
} from '../../data/chat';
import { loadNextPage } from '../../data/pagination';
import { ChatAnswer } from './ChatAnswer';
import { QuestionField } from './QuestionField';

interface ConversationViewProps {
  conversationId: string;
  onStartNew: () => void;
}

export function ConversationView({ conversationId, onStartNew }: ConversationViewProps): ReactNode {
  const { t } = useTranslation('chat');
  const query = useChatMessagesQuery(conversationId);
  const ask = useAskMutation();
  const [lastAnswer, lastQuestion] = query.data ?? [];
  const isBusy = ask.isPending || isUnfinished(lastAnswer);
  const citesThread = lastAnswer?.citations.some(({ kind }) => kind === 'thread');
  const suggestions = [
    t(citesThread ? 'suggestions.reply' : 'suggestions.unread'),
    t('suggestions.closing'),
  ].filter((suggestion) => suggestion !== lastQuestion?.text);
  useChatProgressEvents();

  function askQuestion(text: string, onAccepted?: () => void): void {
    ask.mutate({ id: generateUuid(), conversationId, text }, { onSuccess: onAccepted });
  }

  function renderMessage({ item }: ListRenderItemInfo<ChatMessageResponse>): ReactElement {
    if (item.role === 'user') {
      return (
        <View style={styles.question}>
          <Text selectable>{item.text}</Text>
        </View>
      );
    }
    const retriedQuestion = item === lastAnswer ? lastQuestion : undefined;
    return (
      <ChatAnswer
        message={item}
        onRetry={retriedQuestion && (() => askQuestion(retriedQuestion.text))}
      />
    );
  }

  return (
    <Screen
      header={
        <StackHeader title={t('title')}>
          <IconButton icon={SquarePen} label={t('new')} onPress={onStartNew} />
        </StackHeader>
      }
      footer={<QuestionField isBusy={isBusy} onSend={askQuestion} />}
    >
      <OfflineBanner />
      <QueryView query={query} skeleton={<ConversationSkeleton />}>
        {(messages) => (
          <FlatList
            inverted
            data={messages}
            renderItem={renderMessage}
            onEndReached={() => loadNextPage(query)}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.messages}
          />
        )}
      </QueryView>
      {!isBusy && lastAnswer?.state === 'complete' && (
        <ChipBar>
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => askQuestion(suggestion)} />
          ))}
        </ChipBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so flex-end starts a short conversation at the top.
  messages: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.lg, padding: SCREEN_MARGIN },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceOverlay,
  },
});
