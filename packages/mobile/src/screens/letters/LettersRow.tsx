import { ListRow } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLetterListQuery } from '../../data/letters';

export function LettersRow(): ReactNode {
  const { t } = useTranslation('letters');
  const navigation = useNavigation();
  const count = useLetterListQuery().data?.filter(({ status }) => status === 'posted').length;
  return (
    <ListRow
      icon={Stamp}
      label={t('title')}
      detail={count ? t('postedCount', { count }) : undefined}
      onPress={() => navigation.navigate('Letters')}
    />
  );
}
