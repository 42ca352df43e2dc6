import { Banner } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserQuery } from '../../data/user';

/** Sign-up asks for no name, but mail, the booking page and the receptionist all show it. */
export function MissingNameBanner(): ReactNode {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  return (
    useUserQuery().data?.name === '' && (
      <Banner
        inset
        tone="neutral"
        icon={UserRound}
        message={t('missingName.message')}
        action={{ label: t('missingName.action'), onPress: () => navigation.navigate('Profile') }}
      />
    )
  );
}
