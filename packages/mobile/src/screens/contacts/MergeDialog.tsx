import { ConfirmDialog } from '@courlis/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContactSummary } from '../../data/api/generated';
import { useMergeContactsMutation } from '../../data/contacts';

interface MergeDialogProps {
  contact: ContactSummary;
  duplicate: ContactSummary;
  onClose: () => void;
}

export function MergeDialog({ contact, duplicate, onClose }: MergeDialogProps): ReactNode {
  const { t } = useTranslation('contacts');
  const merge = useMergeContactsMutation(contact.id);
  const message = t('merge.message', {
    duplicate: duplicate.email ?? duplicate.displayName,
    name: contact.displayName,
  });
  return (
    <ConfirmDialog
      visible
      destructive={false}
      title={t('merge.title')}
      message={message}
      confirmLabel={t('merge.confirm')}
      loading={merge.isPending}
      onConfirm={() => merge.mutate(duplicate.id, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
