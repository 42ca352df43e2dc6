import { ListRow } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function LettersRow(): ReactNode {
  const { t } = useTranslation('letters');
  const navigation = useNavigation();
  return <ListRow icon={Stamp} label={t('title')} onPress={() => navigation.navigate('Letters')} />;
}
