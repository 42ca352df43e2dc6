import { ListRow } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../data/notifications/permission';

export function ProfileRow(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <ListRow
      icon={UserRound}
      label={t('profile.title')}
      onPress={() => navigation.navigate('Profile')}
    />
  );
}

export function NotificationsRow(): ReactNode {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const permission = useNotificationPermission();
  return (
    <ListRow
      icon={Bell}
      label={t('title')}
      detail={permission && permission !== 'granted' ? t('off') : undefined}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}

export function RegionalSettingsRow(): ReactNode {
  const { t, i18n } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Globe}
      label={t('regional.title')}
      detail={i18n.language.toUpperCase()}
      onPress={() => navigation.navigate('RegionalSettings')}
    />
  );
}

export function SecurityRow(): ReactNode {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  return (
    <ListRow
      icon={KeyRound}
      label={t('securityTitle')}
      onPress={() => navigation.navigate('Security')}
    />
  );
}

export function PrivacyRow(): ReactNode {
  const { t } = useTranslation('privacy');
  const navigation = useNavigation();
  return (
    <ListRow icon={ShieldCheck} label={t('title')} onPress={() => navigation.navigate('Privacy')} />
  );
}
