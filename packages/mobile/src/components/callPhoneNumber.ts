import { showSnackbar } from '@courlis/ui';
import { t } from 'i18next';
import { Linking } from 'react-native';

export function callPhoneNumber(phone: string): void {
  const [mainNumber = ''] = phone.split(/[a-z#;]/i);
  Linking.openURL(`tel:${mainNumber.replace(/[^\d+]/g, '')}`).catch(() =>
    showSnackbar(t('contacts:detail.cannotCall')),
  );
}
