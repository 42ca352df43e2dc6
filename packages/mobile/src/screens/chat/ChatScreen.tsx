import {
  Column,
  IconAvatar,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  spacing,
  Text,
} from '@courlis/ui';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import Mail from 'lucide-react-native/icons/mail';
import Reply from 'lucide-react-native/icons/reply';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import { LockedByPlan } from '../../components/billing/LockedByPlan';
import { OfflineBanner } from '../../components/OfflineBanner';
import { StackHeader } from '../../components/StackHeader';
import { useHasFeature } from '../../data/billing';
import { useAskMutation } from '../../data/chat';
import type { RootScreenProps } from '../../navigation/routes';
import { ConversationHistory } from './ConversationHistory';
import { ConversationView } from './ConversationView';
import { QuestionField } from './QuestionField';

const SUGGESTIONS = {
  mail: [
    { name: 'closing', icon: Flame },
    { name: 'unread', icon: Mail },
    { name: 'followUps', icon: Clock },
  ],
  thread: [
    { name: 'status', icon: Mail },
    { name: 'reply', icon: Reply },
  ],
} as const;

interface IntroductionProps {
  topic: keyof typeof SUGGESTIONS;
  isBusy: boolean;
  onAsk: (text: string) => void;
}

function Introduction({ topic, isBusy, onAsk }: IntroductionProps): ReactNode {
  const { t } = useTranslation('chat');
  return (
    <>
      <Column gap="sm" style={styles.introduction}>
        <IconAvatar icon={Sparkles} tone="ai" />
        <Text variant="title">{t(`introduction.${topic}`)}</Text>
        <Text color="textSecondary">{t('introduction.message')}</Text>
      </Column>
      <ListGroup>
        {SUGGESTIONS[topic].map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(`suggestions.${name}`)}
            disabled={isBusy}
            onPress={() => onAsk(t(`suggestions.${name}`))}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function ChatScreen({ navigation, route }: RootScreenProps<'Chat'>): ReactNode {
  const { t } = useTranslation('chat');
  const { conversationId, threadId } = route.params ?? {};
  const hasActivePlan = useHasFeature('write');
  const ask = useAskMutation();

  function showConversation(id?: string): void {
    navigation.setParams({ conversationId: id, threadId: undefined });
  }

  function startConversation(text: string): void {
    const request = { id: generateUuid(), conversationId: generateUuid(), text, threadId };
    ask.mutate(request, { onSuccess: () => showConversation(request.conversationId) });
  }

  if (conversationId) {
    return (
      <ConversationView conversationId={conversationId} onStartNew={() => showConversation()} />
    );
  }
  return (
    <Screen
      header={<StackHeader title={t('title')} />}
      footer={hasActivePlan && <QuestionField isBusy={ask.isPending} onSend={startConversation} />}
    >
      <OfflineBanner />
      <ScrollContent>
        {hasActivePlan ? (
          <Introduction
            topic={threadId ? 'thread' : 'mail'}
            isBusy={ask.isPending}
            onAsk={startConversation}
          />
        ) : (
          <LockedByPlan reason="expired" />
        )}
        <ConversationHistory onOpen={showConversation} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: spacing.lg },
});
