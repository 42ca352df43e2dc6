import { Avatar, Card, Column, Row, Tag, Text, Touchable } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import { isPast } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FollowUpResponse } from '../../data/api/generated';
import { formatDayAndTime } from '../../i18n/formats';
import { FollowUpActions } from './FollowUpActions';
import { FollowUpDraft } from './FollowUpDraft';

function DueTag({ dueAt }: { dueAt: string }): ReactNode {
  const { t } = useTranslation('followUps');
  return isPast(dueAt) ? (
    <Tag label={t('overdue')} tone="warning" />
  ) : (
    <Tag label={formatDayAndTime(dueAt)} />
  );
}

export function FollowUpStatus({ followUp }: { followUp: FollowUpResponse }): ReactNode {
  const { t } = useTranslation('followUps');
  const { state, cancelReason, sentAt, dueAt } = followUp;
  const isPositive = state === 'approved' || state === 'skipped_reply';
  return (
    <Text variant="caption" color={isPositive ? 'primary' : 'textSecondary'}>
      {cancelReason
        ? t(`cancelReasons.${cancelReason}`)
        : t(`states.${state}`, { time: formatDayAndTime(sentAt ?? dueAt) })}
    </Text>
  );
}

export function FollowUpCard({ followUp }: { followUp: FollowUpResponse }): ReactNode {
  const navigation = useNavigation();
  const isPending = followUp.state === 'pending';
  const isOpen = isPending || followUp.state === 'approved';
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('Thread', { threadId: followUp.threadId })}>
        <Row gap="md">
          <Avatar name={followUp.recipientName} />
          <Column flex>
            <Row justify="space-between" wrap>
              <Text variant="bodyStrong" numberOfLines={1}>
                {followUp.recipientName}
              </Text>
              {isPending && <DueTag dueAt={followUp.dueAt} />}
            </Row>
            <Text variant="caption" color="textTertiary" numberOfLines={1}>
              {followUp.subject}
            </Text>
            {!isPending && <FollowUpStatus followUp={followUp} />}
          </Column>
        </Row>
      </Touchable>
      {isOpen && <FollowUpDraft followUp={followUp} />}
      {isOpen && <FollowUpActions followUp={followUp} />}
    </Card>
  );
}
