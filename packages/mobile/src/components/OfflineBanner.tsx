import { Banner } from '@courlis/ui';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../data/connectivity';

export function OfflineBanner({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return !isOnline && <Banner icon={CloudOff} message={message ?? t('offline.banner')} inset />;
}
