import { EmptyState, Screen } from '@courlis/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tone="error"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), variant: 'primary', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
