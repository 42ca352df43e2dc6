import { ConfirmDialog, ListRow } from '@courlis/ui';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../data/session';
import { hasUnsentData } from '../../data/userStores';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation('auth');
  const [isWarningVisible, setIsWarningVisible] = useState(false);
  return (
    <>
      <ListRow
        icon={LogOut}
        label={t('signOut.action')}
        chevron={false}
        onPress={() => (hasUnsentData() ? setIsWarningVisible(true) : signOut())}
      />
      <ConfirmDialog
        visible={isWarningVisible}
        title={t('signOut.unsentTitle')}
        message={t('signOut.unsentMessage')}
        confirmLabel={t('signOut.action')}
        onConfirm={signOut}
        onClose={() => setIsWarningVisible(false)}
      />
    </>
  );
}
