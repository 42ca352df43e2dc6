import { Banner } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntitlementQuery } from '../../data/billing';
import { useMailboxListQuery } from '../../data/mailboxes';

/** Shown while the user has more mailboxes than their plan keeps active. */
export function MailboxLimitBanner(): ReactNode {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const mailboxLimit = useEntitlementQuery().data?.mailboxLimit;
  const mailboxCount = useMailboxListQuery().data?.length ?? 0;
  if (!mailboxLimit || mailboxCount <= mailboxLimit) {
    return null;
  }
  return (
    <Banner
      icon={AtSign}
      message={t('mailboxLimit', { count: mailboxLimit })}
      action={{ label: t('chooseMailboxes'), onPress: () => navigation.navigate('Mailboxes') }}
    />
  );
}
