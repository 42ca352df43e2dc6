import { IconButton, ListGroup, ListRow, Sheet, Text } from '@courlis/ui';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ThreadDetail } from '../../data/api/generated';
import { FOLLOW_UP_DELAYS_DAYS, useCreateFollowUpMutation } from '../../data/followUps';
import { FollowUpActions } from './FollowUpActions';
import { FollowUpStatus } from './FollowUpCard';
import { FollowUpDraft } from './FollowUpDraft';

function DelayOptions({ thread }: { thread: ThreadDetail }): ReactNode {
  const { t } = useTranslation('followUps');
  const creation = useCreateFollowUpMutation();
  if (!thread.messages.filter(({ kind }) => kind === 'human').at(-1)?.sentByUser) {
    return <Text color="textSecondary">{t('rule.replyFirst')}</Text>;
  }
  return (
    <>
      <Text color="textSecondary">{t('rule.description')}</Text>
      <ListGroup>
        {FOLLOW_UP_DELAYS_DAYS.map((delayDays) => (
          <ListRow
            key={delayDays}
            label={t('rule.delay', { days: delayDays })}
            chevron={false}
            disabled={creation.isPending}
            onPress={() => creation.mutate({ threadId: thread.id, delayDays })}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function FollowUpRuleButton({ thread }: { thread: ThreadDetail }): ReactNode {
  const { t } = useTranslation('followUps');
  const [isOpen, setIsOpen] = useState(false);
  const { followUp } = thread;
  return (
    <>
      <IconButton
        icon={Clock}
        label={t('rule.title')}
        color={followUp ? 'primary' : undefined}
        outlined
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t('rule.title')} onClose={() => setIsOpen(false)}>
        {followUp ? (
          <>
            <FollowUpStatus followUp={followUp} />
            <FollowUpDraft followUp={followUp} />
            <FollowUpActions followUp={followUp} onNavigate={() => setIsOpen(false)} />
          </>
        ) : (
          <DelayOptions thread={thread} />
        )}
      </Sheet>
    </>
  );
}
