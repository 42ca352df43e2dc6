import { Button, Sheet } from '@courlis/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FolderResponse } from '../../data/api/generated';
import { CreateFolderBody } from '../../data/api/generatedSchemas';
import { useCreateFolderMutation } from '../../data/folders';
import { ErrorBanner } from '../ErrorBanner';
import { FormTextField } from '../FormTextField';

const formSchema = CreateFolderBody.pick({ name: true });

interface NewFolderSheetProps {
  mailboxId: string;
  onCreated: (folder: FolderResponse) => void;
  onClose: () => void;
}

export function NewFolderSheet({ mailboxId, onCreated, onClose }: NewFolderSheetProps): ReactNode {
  const { t } = useTranslation('inbox');
  const creation = useCreateFolderMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '' },
  });
  const submitForm = handleSubmit(({ name }) =>
    creation.mutate({ mailboxId, name }, { onSuccess: (folder) => onCreated(folder) }),
  );
  return (
    <Sheet visible title={t('newFolder.title')} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={t('newFolder.name')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorBanner error={creation.error} />
      <Button
        variant="tonal"
        label={t('newFolder.confirm')}
        loading={creation.isPending}
        onPress={submitForm}
      />
    </Sheet>
  );
}
