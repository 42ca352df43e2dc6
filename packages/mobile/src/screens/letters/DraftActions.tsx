import { Button, ConfirmDialog, IconButton } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LetterResponse } from '../../data/api/generated';
import { useDeleteLetterDraftMutation, useSubmitLetterMutation } from '../../data/letters';
import { formatCost } from './letterFormats';

export function DraftHeaderActions({ letter }: { letter: LetterResponse }): ReactNode {
  const { t } = useTranslation(['letters', 'common']);
  const navigation = useNavigation();
  const deletion = useDeleteLetterDraftMutation(letter.id);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={Pencil}
        label={t('common:edit')}
        onPress={() => navigation.navigate('LetterForm', { letter })}
      />
      <IconButton icon={Trash} label={t('deletion.open')} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('common:delete')}
        loading={deletion.isPending}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: () => navigation.goBack() })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function SubmitLetterButton({ letter }: { letter: LetterResponse }): ReactNode {
  const { t } = useTranslation('letters');
  const submission = useSubmitLetterMutation(letter);
  const [isConfirming, setIsConfirming] = useState(false);
  const { company, name } = letter.recipientAddress;
  return (
    <>
      <Button
        label={t('submission.open')}
        variant="primary"
        disabled={letter.pageCount === 0}
        loading={submission.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive={false}
        visible={isConfirming}
        title={t('submission.title', { recipient: company || name })}
        message={t('submission.message', { cost: formatCost(letter.costCents) })}
        confirmLabel={t('submission.confirm')}
        onConfirm={() => {
          setIsConfirming(false);
          submission.mutate();
        }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
