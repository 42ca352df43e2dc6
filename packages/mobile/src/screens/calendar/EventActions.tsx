import { ConfirmDialog, IconButton } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import { isFuture } from 'date-fns';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventResponse } from '../../data/api/generated';
import type { useDeleteEventMutation } from '../../data/events';

interface EventActionsProps {
  event: EventResponse;
  /** The screen owns it, because a realtime update can unmount these actions before it ends. */
  deletion: ReturnType<typeof useDeleteEventMutation>;
}

export function EventActions({ event, deletion }: EventActionsProps): ReactNode {
  const { t } = useTranslation(['calendar', 'common']);
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const consequences = [
    t(event.calendarKind ? 'deletion.synced' : 'deletion.local'),
    event.attendeeEmail &&
      isFuture(event.end) &&
      t('deletion.guest', { address: event.attendeeEmail }),
  ];
  return (
    <>
      {event.isEditable && (
        <IconButton
          icon={Pencil}
          label={t('editEvent')}
          onPress={() => navigation.navigate('EditEvent', { event })}
        />
      )}
      {(event.isEditable || !event.calendarKind) && (
        <IconButton
          icon={Trash}
          label={t('deletion.action')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmDialog
        visible={isConfirming}
        title={t('deletion.title')}
        message={consequences.filter(Boolean).join(' ')}
        confirmLabel={t('common:delete')}
        loading={deletion.isPending}
        onConfirm={() => deletion.mutate(event.id, { onSuccess: () => navigation.goBack() })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
