import {
  Banner,
  Button,
  type ButtonProps,
  Card,
  colors,
  Column,
  radius,
  Row,
  Skeleton,
  SkeletonLines,
  spacing,
  Tag,
  Text,
} from '@courlis/ui';
import { format, isPast } from 'date-fns';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Footnote } from '../../components/Footnote';
import type {
  InvitationResponse,
  ParticipationStatus,
  ThreadMessage,
} from '../../data/api/generated';
import { useAnswerInvitationMutation, useInvitationQuery } from '../../data/invitations';
import { getEventTitle } from './eventAppearance';
import { formatEventDays, formatEventHours, getLocalInterval } from './eventTimes';

const CALENDAR_CONTENT_TYPES = ['text/calendar', 'application/ics'];
const STATE_TONES = {
  accepted: 'primary',
  declined: 'neutral',
  cancelled: 'error',
  outdated: 'warning',
  past: 'neutral',
  open: 'neutral',
} as const;

interface InvitationProps {
  messageId: string;
  invitation: InvitationResponse;
}

export function hasCalendarPart({ sentByUser, attachments }: ThreadMessage): boolean {
  return (
    !sentByUser &&
    attachments.some(({ contentType }) => CALENDAR_CONTENT_TYPES.includes(contentType))
  );
}

function getInvitationState(invitation: InvitationResponse): keyof typeof STATE_TONES {
  if (invitation.isOutdated) {
    return 'outdated';
  }
  if (invitation.isCancelled) {
    return 'cancelled';
  }
  return isPast(getLocalInterval(invitation).end) ? 'past' : (invitation.status ?? 'open');
}

function InvitationActions({ messageId, invitation }: InvitationProps): ReactNode {
  const { t } = useTranslation('calendar');
  const answer = useAnswerInvitationMutation(messageId);
  const state = getInvitationState(invitation);
  const getAnswerProps = (status: ParticipationStatus): Omit<ButtonProps, 'label'> => ({
    flex: true,
    disabled: answer.isPending,
    loading: answer.isPending && answer.variables === status,
    onPress: () => answer.mutate(status),
  });
  if (state === 'cancelled') {
    return (
      invitation.isInCalendar && (
        <Button label={t('invitation.remove')} {...getAnswerProps('declined')} />
      )
    );
  }
  if (state === 'outdated' || state === 'past') {
    return null;
  }
  const titles = invitation.conflictingTitles.map((title) => getEventTitle({ title })).join(', ');
  return (
    <>
      {titles ? (
        <Banner icon={TriangleAlert} message={t('invitation.conflict', { titles })} />
      ) : null}
      <Row gap="sm" wrap>
        {state !== 'declined' && (
          <Button icon={X} label={t('invitation.decline')} {...getAnswerProps('declined')} />
        )}
        {state !== 'accepted' && (
          <Button
            icon={Check}
            label={t('invitation.accept')}
            variant="tonal"
            {...getAnswerProps('accepted')}
          />
        )}
      </Row>
    </>
  );
}

function InvitationDetails({ messageId, invitation }: InvitationProps): ReactNode {
  const { t } = useTranslation('calendar');
  const { start } = getLocalInterval(invitation);
  const state = getInvitationState(invitation);
  return (
    <Card style={styles.card}>
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="label">{t('invitation.title')}</Text>
        <Tag label={t(`invitation.states.${state}`)} tone={STATE_TONES[state]} />
      </Row>
      <Row gap="md" align="flex-start">
        <Column aria-hidden align="center" style={styles.dateTile}>
          <Text variant="label" color="primary">
            {format(start, 'MMM')}
          </Text>
          <Text variant="heading">{start.getDate()}</Text>
        </Column>
        <Column flex>
          <Text variant="bodyStrong" numberOfLines={3}>
            {getEventTitle(invitation)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatEventDays(invitation)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatEventHours(invitation)}
          </Text>
        </Column>
      </Row>
      <Column gap="xs">
        {invitation.isRecurring && <Footnote icon={Repeat} text={t('recurring')} />}
        {invitation.location ? <Footnote icon={MapPin} text={invitation.location} /> : null}
        <Footnote
          icon={UserRound}
          text={t('invitation.organizer', { name: invitation.organizer })}
        />
      </Column>
      <InvitationActions messageId={messageId} invitation={invitation} />
    </Card>
  );
}

export function InvitationCard({ messageId }: { messageId: string }): ReactNode {
  const { data, error, isLoading, refetch } = useInvitationQuery(messageId);
  if (data) {
    return (
      data.invitation && <InvitationDetails messageId={messageId} invitation={data.invitation} />
    );
  }
  if (isLoading) {
    return (
      <Card>
        <Skeleton>
          <SkeletonLines />
        </Skeleton>
      </Card>
    );
  }
  return <ErrorBanner error={error} onRetry={() => void refetch()} />;
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  dateTile: {
    minWidth: 56,
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceOverlay,
  },
});
