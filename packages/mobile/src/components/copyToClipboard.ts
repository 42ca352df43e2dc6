import { showSnackbar } from '@courlis/ui';
import { t } from 'i18next';
import { getServices } from '../runtime/services';

export function copyToClipboard(text: string): void {
  getServices().copyText(text);
  showSnackbar(t('copied'));
}
