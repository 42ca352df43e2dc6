import { ListRow } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function ReceptionistRow(): ReactNode {
  const { t } = useTranslation('receptionist');
  const navigation = useNavigation();
  return (
    <ListRow
      icon={PhoneCall}
      label={t('title')}
      onPress={() => navigation.navigate('Receptionist')}
    />
  );
}
