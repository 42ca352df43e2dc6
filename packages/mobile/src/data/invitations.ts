import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  answerInvitation,
  getMessageInvitation,
  type MessageInvitation,
  type ParticipationStatus,
} from './api/generated';
import { CALENDAR_KEY, refetchCalendar } from './events';

export function useInvitationQuery(messageId: string): UseQueryResult<MessageInvitation> {
  return useQuery({
    queryKey: [CALENDAR_KEY, 'invitation', messageId],
    queryFn: () => getMessageInvitation(messageId),
  });
}

export function useAnswerInvitationMutation(
  messageId: string,
): UseMutationResult<MessageInvitation, Error, ParticipationStatus> {
  return useMutation({
    mutationFn: (status) => answerInvitation(messageId, { status }),
    onSuccess: refetchCalendar,
  });
}
