import { ListRow } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function SellingSettingsRow(): ReactNode {
  const { t } = useTranslation('followUps');
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Eye}
      label={t('settings.title')}
      onPress={() => navigation.navigate('SellingSettings')}
    />
  );
}
