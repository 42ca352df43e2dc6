import { EmptyState, Screen } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Building from 'lucide-react-native/icons/building';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { OAuthResult } from '../data/api/generated';
import { ApiError, getErrorMessage, hasErrorCode } from '../data/apiError';
import type { OAuthLinkParams } from '../data/oauth';
import { getServices } from '../runtime/services';
import { StackHeader } from './StackHeader';

function OAuthStatus({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation('mailboxes');
  const navigation = useNavigation();
  const retryAction = { label: t('tryAgain'), onPress: () => navigation.goBack() };
  if (!error) {
    return (
      <EmptyState
        icon={PlugZap}
        title={t('oauth.connectingTitle')}
        message={t('oauth.connectingMessage')}
      />
    );
  }
  if (hasErrorCode(error, 'oauth_admin_consent')) {
    const shareRequest = (): void => void getServices().shareText(t('oauth.adminRequest'));
    return (
      <EmptyState
        icon={Building}
        tone="warning"
        title={t('oauth.adminTitle')}
        message={getErrorMessage(error)}
        action={{ label: t('oauth.shareRequest'), variant: 'primary', onPress: shareRequest }}
        secondaryAction={retryAction}
      />
    );
  }
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="error"
      title={t('oauth.failedTitle')}
      message={getErrorMessage(error)}
      action={retryAction}
    />
  );
}

interface OAuthResultViewProps {
  params: OAuthLinkParams | undefined;
  completeFlow: (result: OAuthResult) => Promise<unknown>;
  onConnected: () => void;
}

/** The screen that an OAuth deep link opens. It submits the code and shows the outcome. */
export function OAuthResultView({
  params = {},
  completeFlow,
  onConnected,
}: OAuthResultViewProps): ReactNode {
  const { state, code, error: errorCode = 'oauth_refused' } = params;
  const { mutate, error } = useMutation({
    mutationFn: completeFlow,
    onSuccess: onConnected,
    meta: { showsOwnError: true },
  });

  useEffect(() => {
    if (state && code) {
      mutate({ state, code });
    }
  }, [state, code, mutate]);

  return (
    <Screen header={<StackHeader />}>
      <OAuthStatus error={state && code ? error : new ApiError(null, errorCode)} />
    </Screen>
  );
}
