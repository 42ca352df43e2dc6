import { ListRow } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasFeature } from '../../data/billing';
import { useReceptionistQuery } from '../../data/receptionist';

export function ReceptionistRow(): ReactNode {
  const { t } = useTranslation('receptionist');
  const navigation = useNavigation();
  const receptionist = useReceptionistQuery().data;
  const isIncluded = useHasFeature('receptionist');
  return (
    <ListRow
      icon={PhoneCall}
      label={t('title')}
      detail={receptionist && t(isIncluded && receptionist.enabled ? 'row.on' : 'row.off')}
      onPress={() => navigation.navigate('Receptionist')}
    />
  );
}
