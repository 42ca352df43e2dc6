import { ActionSheet, ConfirmDialog, IconButton } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactPickerSheet } from '../../components/crm/ContactPickerSheet';
import type { ContactResponse, ContactSummary } from '../../data/api/generated';
import { useDeleteContactMutation, useUpdateContactMutation } from '../../data/contacts';
import { MergeDialog } from './MergeDialog';

export function ContactActions({ contact }: { contact: ContactResponse }): ReactNode {
  const { t } = useTranslation(['contacts', 'common']);
  const navigation = useNavigation();
  const update = useUpdateContactMutation(contact.id);
  const deletion = useDeleteContactMutation();
  const [overlay, setOverlay] = useState<'menu' | 'duplicatePicker' | 'deletion' | null>(null);
  const [duplicate, setDuplicate] = useState<ContactSummary | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const actions = [
    {
      icon: Ban,
      label: t(contact.doNotContact ? 'detail.allowContact' : 'detail.doNotContact'),
      onPress: () => update.mutate({ doNotContact: !contact.doNotContact }),
    },
    { icon: Merge, label: t('merge.choose'), onPress: () => setOverlay('duplicatePicker') },
    {
      icon: Trash,
      label: t('detail.delete'),
      destructive: true,
      onPress: () => setOverlay('deletion'),
    },
  ];
  return (
    <>
      <IconButton
        icon={Pencil}
        label={t('editContact')}
        onPress={() => navigation.navigate('EditContact', { contact })}
      />
      <IconButton
        icon={Ellipsis}
        label={t('common:moreActions')}
        onPress={() => setOverlay('menu')}
      />
      <ActionSheet
        visible={overlay === 'menu'}
        title={contact.displayName}
        actions={actions}
        onClose={closeOverlay}
      />
      <ContactPickerSheet
        visible={overlay === 'duplicatePicker'}
        title={t('merge.choose')}
        excludedId={contact.id}
        onSelect={setDuplicate}
        onClose={closeOverlay}
      />
      {duplicate && (
        <MergeDialog contact={contact} duplicate={duplicate} onClose={() => setDuplicate(null)} />
      )}
      <ConfirmDialog
        visible={overlay === 'deletion'}
        title={t('detail.deleteTitle')}
        message={t('detail.deleteMessage')}
        confirmLabel={t('common:delete')}
        loading={deletion.isPending}
        onConfirm={() => deletion.mutate(contact.id, { onSuccess: () => navigation.goBack() })}
        onClose={closeOverlay}
      />
    </>
  );
}
