import { ConfirmDialog, IconButton, showSnackbar } from '@courlis/ui';
import Shredder from 'lucide-react-native/icons/shredder';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEraseThreadsMutation } from '../../data/threadActions';
import type { ThreadFields } from '../../data/threadCache';
import { getCurrentRole } from './undoableActions';

export function isErasable(thread: ThreadFields): boolean {
  const role = getCurrentRole(thread);
  return role === 'trash' || role === 'spam';
}

interface EraseThreadsButtonProps {
  threads: ThreadFields[];
  onErased: () => void;
}

export function EraseThreadsButton({ threads, onErased }: EraseThreadsButtonProps): ReactNode {
  const { t } = useTranslation('inbox');
  const erasure = useEraseThreadsMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);
  const count = threads.length;

  function handleSuccess(): void {
    onErased();
    showSnackbar(t('erasure.done', { count }));
  }

  return (
    <>
      <IconButton
        icon={Shredder}
        label={t('erasure.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('erasure.title', { count })}
        message={t('erasure.message')}
        confirmLabel={t('erasure.confirm')}
        loading={erasure.isPending}
        onConfirm={() =>
          erasure.mutate(threads, { onSuccess: handleSuccess, onSettled: closeDialog })
        }
        onClose={closeDialog}
      />
    </>
  );
}
