import {
  Button,
  ConversationSkeleton,
  Screen,
  SCREEN_MARGIN,
  Skeleton,
  SkeletonLines,
  spacing,
} from '@courlis/ui';
import Info from 'lucide-react-native/icons/info';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Footnote } from '../../components/Footnote';
import { MessageField } from '../../components/MessageField';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import type { CallTurn, TrialTurnResponse } from '../../data/api/generated';
import { createTrialTurnBodyTextMax } from '../../data/api/generatedSchemas';
import { useTrialOpeningQuery, useTrialTurnMutation } from '../../data/receptionist';
import { Conversation } from '../calls/Conversation';

interface Exchange {
  callerText: string;
  reply: TrialTurnResponse;
}

function listTurns(opening: TrialTurnResponse, exchanges: Exchange[]): CallTurn[] {
  return [
    { speaker: 'receptionist', text: opening.text },
    ...exchanges.flatMap(({ callerText, reply }): CallTurn[] => [
      { speaker: 'caller', text: callerText },
      { speaker: 'receptionist', text: reply.text },
    ]),
  ];
}

export function TrialCallScreen(): ReactNode {
  const { t } = useTranslation('receptionist');
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const openingQuery = useTrialOpeningQuery();
  const turn = useTrialTurnMutation();
  const [exchanges, setExchanges] = useState<Exchange[]>([]);
  const lastReply = exchanges.at(-1)?.reply ?? openingQuery.data;
  const scrollToLastTurn = (): void => scrollRef.current?.scrollToEnd();

  function sendText(callerText: string, onAccepted: () => void): void {
    turn.mutate(
      { state: lastReply?.state, text: callerText },
      {
        onSuccess(reply) {
          setExchanges([...exchanges, { callerText, reply }]);
          onAccepted();
        },
      },
    );
  }

  const footer =
    lastReply?.step === 'ended' || lastReply?.step === 'transfer' ? (
      <Button label={t('trial.restart')} icon={RotateCcw} onPress={() => setExchanges([])} />
    ) : (
      <MessageField
        label={t('trial.placeholder')}
        sendLabel={t('trial.send')}
        maxLength={createTrialTurnBodyTextMax}
        isBusy={!lastReply || turn.isPending}
        onSend={sendText}
      />
    );
  return (
    <Screen header={<StackHeader title={t('trial.title')} />} footer={footer}>
      <OfflineBanner />
      <QueryView query={openingQuery} skeleton={<ConversationSkeleton />}>
        {(opening) => (
          <ScrollView
            ref={scrollRef}
            onContentSizeChange={scrollToLastTurn}
            onLayout={scrollToLastTurn}
            contentContainerStyle={styles.content}
          >
            <Footnote icon={Info} text={t('trial.hint')} />
            <Conversation turns={listTurns(opening, exchanges)} />
            {turn.isPending && (
              <Skeleton>
                <SkeletonLines />
              </Skeleton>
            )}
          </ScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: SCREEN_MARGIN, paddingTop: spacing.xs },
});
