import { ListRow } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Plug from 'lucide-react-native/icons/plug';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function IntegrationsRow(): ReactNode {
  const { t } = useTranslation('assistants');
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Plug}
      label={t('integrations')}
      onPress={() => navigation.navigate('Integrations')}
    />
  );
}
