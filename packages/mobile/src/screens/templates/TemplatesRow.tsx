import { ListRow } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import NotepadText from 'lucide-react-native/icons/notepad-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function TemplatesRow(): ReactNode {
  const { t } = useTranslation('compose');
  const navigation = useNavigation();
  return (
    <ListRow
      icon={NotepadText}
      label={t('templates.title')}
      onPress={() => navigation.navigate('Templates')}
    />
  );
}
