import { Banner } from '@courlis/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../data/apiError';

interface ErrorBannerProps {
  /** Nothing is rendered while it is null. */
  error: Error | null;
  onRetry?: () => void;
}

export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  const action = onRetry && { label: t('retry'), onPress: onRetry };
  return (
    error && (
      <Banner icon={TriangleAlert} tone="error" message={getErrorMessage(error)} action={action} />
    )
  );
}
