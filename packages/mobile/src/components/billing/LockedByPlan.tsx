import { EmptyState } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UpgradeReason } from '../../data/upgradePrompt';

/** Fills the space of content that the user's plan does not include. */
export function LockedByPlan({ reason }: { reason: UpgradeReason }): ReactNode {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Lock}
      title={t(`prompt.${reason}.title`)}
      message={t(`prompt.${reason}.message`)}
      action={{
        label: t('seePlans'),
        variant: 'tonal',
        onPress: () => navigation.navigate('Plans'),
      }}
    />
  );
}
