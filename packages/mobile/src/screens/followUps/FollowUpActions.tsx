import { Button, ConfirmDialog, IconButton, Row, showSnackbar } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import { addDays, max } from 'date-fns';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FollowUpResponse } from '../../data/api/generated';
import {
  useApproveFollowUpMutation,
  useCancelFollowUpMutation,
  useUpdateFollowUpMutation,
} from '../../data/followUps';
import { formatDayAndTime } from '../../i18n/formats';
import { getServices } from '../../runtime/services';

interface FollowUpActionsProps {
  followUp: FollowUpResponse;
  /** Called before another screen opens, so that an enclosing sheet can close. */
  onNavigate?: () => void;
}

export function FollowUpActions({ followUp, onNavigate }: FollowUpActionsProps): ReactNode {
  const { t } = useTranslation(['followUps', 'common']);
  const navigation = useNavigation();
  const { DateTimePicker } = getServices();
  const approval = useApproveFollowUpMutation(followUp.id);
  const update = useUpdateFollowUpMutation(followUp.id);
  const cancellation = useCancelFollowUpMutation(followUp.id);
  const [overlay, setOverlay] = useState<'snooze' | 'cancel' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  function snoozeUntil(date: Date): void {
    closeOverlay();
    update.mutate(
      { dueAt: date.toISOString() },
      { onSuccess: ({ dueAt }) => showSnackbar(t('snoozed', { time: formatDayAndTime(dueAt) })) },
    );
  }

  function openEditor(): void {
    onNavigate?.();
    navigation.navigate('EditFollowUp', { followUp });
  }

  return (
    <Row gap="sm" wrap>
      {followUp.state === 'pending' && (
        <Button
          label={t('approve')}
          variant="tonal"
          size="small"
          flex
          loading={approval.isPending}
          onPress={approval.mutate}
        />
      )}
      <Row gap="sm" style={styles.grow}>
        <Button label={t('common:edit')} size="small" onPress={openEditor} style={styles.grow} />
        <Button
          label={t('snooze')}
          size="small"
          style={styles.grow}
          loading={update.isPending}
          onPress={() => setOverlay('snooze')}
        />
        <IconButton
          icon={X}
          label={t('cancel.action')}
          size="small"
          outlined
          onPress={() => setOverlay('cancel')}
        />
      </Row>
      {overlay === 'snooze' && (
        <DateTimePicker
          title={t('snooze')}
          mode="datetime"
          value={addDays(max([followUp.dueAt, new Date()]), 1)}
          minimumDate={new Date()}
          onConfirm={snoozeUntil}
          onCancel={closeOverlay}
        />
      )}
      <ConfirmDialog
        visible={overlay === 'cancel'}
        title={t('cancel.title')}
        message={t('cancel.message', { name: followUp.recipientName })}
        confirmLabel={t('cancel.confirm')}
        cancelLabel={t('cancel.keep')}
        loading={cancellation.isPending}
        onConfirm={() => cancellation.mutate(undefined, { onSettled: closeOverlay })}
        onClose={closeOverlay}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
