import { Button, Screen, ScrollContent } from '@courlis/ui';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { Footnote } from '../../components/Footnote';
import { OfflineBanner } from '../../components/OfflineBanner';
import { StackHeader } from '../../components/StackHeader';
import { useCreateTokenMutation } from '../../data/assistantTokens';
import { CreatedTokenView } from './CreatedTokenView';
import { TokenFields, useTokenForm } from './TokenFields';

export function NewAssistantTokenScreen(): ReactNode {
  const { t } = useTranslation('assistants');
  const creation = useCreateTokenMutation();
  const { control, formState, handleSubmit } = useTokenForm({ label: '', scopes: ['read'] });
  if (creation.data) {
    return <CreatedTokenView token={creation.data} />;
  }
  return (
    <Screen
      header={<StackHeader isModal title={t('tokens.add')} />}
      footer={
        <Button
          variant="primary"
          label={t('tokens.create')}
          loading={creation.isPending}
          onPress={handleSubmit((values) => creation.mutate(values))}
        />
      }
    >
      <OfflineBanner />
      <ScrollContent>
        <TokenFields control={control} />
        <Footnote icon={ShieldAlert} text={t('tokens.privacy')} />
      </ScrollContent>
      <DiscardChangesGuard enabled={formState.isDirty} />
    </Screen>
  );
}
