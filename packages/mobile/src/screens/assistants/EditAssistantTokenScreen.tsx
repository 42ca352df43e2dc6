import { Button, ConfirmDialog } from '@courlis/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { useRevokeTokenMutation, useUpdateTokenMutation } from '../../data/assistantTokens';
import type { RootScreenProps } from '../../navigation/routes';
import { TokenFields, useTokenForm } from './TokenFields';

export function EditAssistantTokenScreen({
  route,
}: RootScreenProps<'EditAssistantToken'>): ReactNode {
  const { t } = useTranslation('assistants');
  const { id, label, scopes } = route.params.token;
  const update = useUpdateTokenMutation(id);
  const revocation = useRevokeTokenMutation(id);
  const [isConfirming, setIsConfirming] = useState(false);
  const { control, formState, handleSubmit } = useTokenForm({ label, scopes });
  const closeDialog = (): void => setIsConfirming(false);
  return (
    <FormScreen
      title={label}
      isDirty={formState.isDirty}
      saveStatus={revocation.isSuccess ? revocation.status : update.status}
      onSave={handleSubmit((values) => update.mutate(values))}
    >
      <TokenFields control={control} />
      <Button
        variant="destructive"
        label={t('revoke.request')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('revoke.title', { name: label })}
        message={t('revoke.message')}
        confirmLabel={t('revoke.confirm')}
        loading={revocation.isPending}
        onConfirm={() => revocation.mutate(undefined, { onSettled: closeDialog })}
        onClose={closeDialog}
      />
    </FormScreen>
  );
}
