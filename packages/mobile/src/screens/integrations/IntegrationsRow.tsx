import { ListRow } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Plug from 'lucide-react-native/icons/plug';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIntegrationsQuery } from '../../data/integrations';

export function IntegrationsRow(): ReactNode {
  const { t } = useTranslation('assistants');
  const navigation = useNavigation();
  const connectorCount = useIntegrationsQuery().data?.length;
  return (
    <ListRow
      icon={Plug}
      label={t('integrations')}
      detail={connectorCount ? String(connectorCount) : undefined}
      onPress={() => navigation.navigate('Integrations')}
    />
  );
}
