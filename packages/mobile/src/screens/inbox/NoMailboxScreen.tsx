import { EmptyState, Header, Screen } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/OfflineBanner';

export function NoMailboxScreen(): ReactNode {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  return (
    <Screen isTab header={<Header title={t('views.inbox')} />}>
      <OfflineBanner />
      <EmptyState
        icon={MailPlus}
        title={t('empty.noMailbox.title')}
        message={t('empty.noMailbox.message')}
        action={{
          label: t('empty.noMailbox.action'),
          variant: 'primary',
          onPress: () => navigation.navigate('ConnectMailbox'),
        }}
      />
    </Screen>
  );
}
