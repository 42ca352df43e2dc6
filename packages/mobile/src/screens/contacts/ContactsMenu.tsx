import { ActionSheet, IconButton } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useExportContactsMutation } from '../../data/contactTransfers';

export function ContactsMenu(): ReactNode {
  const { t } = useTranslation(['contacts', 'pipeline', 'common']);
  const navigation = useNavigation();
  const contactExport = useExportContactsMutation();
  const [isOpen, setIsOpen] = useState(false);
  const actions = [
    {
      icon: FileDown,
      label: t('import.title'),
      onPress: () => navigation.navigate('ContactImport'),
    },
    { icon: Share, label: t('list.export'), onPress: () => contactExport.mutate() },
  ];
  return (
    <>
      <IconButton
        icon={Plus}
        label={t('newContact')}
        onPress={() => navigation.navigate('NewContact')}
      />
      <IconButton icon={Ellipsis} label={t('common:moreActions')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        visible={isOpen}
        title={t('pipeline:sections.contacts')}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
