import { Banner } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasFeature } from '../../data/billing';
import { useUserQuery } from '../../data/user';

/** Says what the account lacks: an active plan, or the name that sign-up does not ask for. */
export function AccountBanner(): ReactNode {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const hasActivePlan = useHasFeature('write');
  const isNameMissing = useUserQuery().data?.name === '';
  if (!hasActivePlan) {
    return (
      <Banner
        inset
        icon={Lock}
        message={t('expiredPlan.message')}
        action={{ label: t('expiredPlan.action'), onPress: () => navigation.navigate('Plans') }}
      />
    );
  }
  return (
    isNameMissing && (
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
