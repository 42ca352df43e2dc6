import { ConfirmDialog } from '@courlis/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface DiscardDraftDialogProps {
  visible: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function DiscardDraftDialog(props: DiscardDraftDialogProps): ReactNode {
  const { t } = useTranslation(['compose', 'common']);
  return (
    <ConfirmDialog
      {...props}
      title={t('drafts.discardTitle')}
      message={t('drafts.discardMessage')}
      confirmLabel={t('common:delete')}
    />
  );
}
