import {
  Button,
  Column,
  DetailSkeleton,
  EmptyState,
  Row,
  Screen,
  ScrollContent,
  showSnackbar,
  Text,
} from '@courlis/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { FormTextField } from '../../components/FormTextField';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import type { MailboxResponse } from '../../data/api/generated';
import { UpdateMailboxBody } from '../../data/api/generatedSchemas';
import { useMailboxListQuery, useUpdateMailboxMutation } from '../../data/mailboxes';
import { formatDayAndTime } from '../../i18n/formats';
import type { RootScreenProps } from '../../navigation/routes';
import { MailboxActions } from './MailboxActions';
import { MailboxStatusTag } from './MailboxStatusTag';

function SenderForm({ mailbox }: { mailbox: MailboxResponse }): ReactNode {
  const { t } = useTranslation(['mailboxes', 'common']);
  const update = useUpdateMailboxMutation(mailbox.id);
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(UpdateMailboxBody),
    defaultValues: { displayName: mailbox.displayName, signature: mailbox.signature },
  });
  const submitForm = handleSubmit((values) =>
    update.mutate(values, {
      onSuccess() {
        reset(values);
        showSnackbar(t('common:saved'));
      },
    }),
  );
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('detail.displayName')}
        hint={t('detail.displayNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FormTextField control={control} name="signature" label={t('detail.signature')} multiline />
      {formState.isDirty && (
        <Button
          label={t('common:save')}
          variant="primary"
          loading={update.isPending}
          onPress={submitForm}
        />
      )}
      <DiscardChangesGuard enabled={formState.isDirty} />
    </>
  );
}

function MailboxDetail({ mailbox }: { mailbox: MailboxResponse | undefined }): ReactNode {
  const { t } = useTranslation(['mailboxes', 'common']);
  if (!mailbox) {
    return (
      <EmptyState
        icon={AtSign}
        title={t('detail.removed')}
        message={t('common:errors.not_found')}
      />
    );
  }
  return (
    <ScrollContent>
      <Column gap="sm">
        <Text role="heading" variant="heading">
          {mailbox.address}
        </Text>
        <Row gap="sm" wrap>
          <MailboxStatusTag mailbox={mailbox} />
          {mailbox.lastSyncAt && (
            <Text variant="caption" color="textTertiary">
              {t('detail.lastSync', { time: formatDayAndTime(mailbox.lastSyncAt) })}
            </Text>
          )}
        </Row>
      </Column>
      <SenderForm mailbox={mailbox} />
      <MailboxActions mailbox={mailbox} />
    </ScrollContent>
  );
}

export function MailboxDetailScreen({ route }: RootScreenProps<'MailboxDetail'>): ReactNode {
  const query = useMailboxListQuery();
  return (
    <Screen header={<StackHeader />}>
      <OfflineBanner />
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {(mailboxes) => (
          <MailboxDetail mailbox={mailboxes.find(({ id }) => id === route.params.mailboxId)} />
        )}
      </QueryView>
    </Screen>
  );
}
