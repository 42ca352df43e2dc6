import { Banner } from '@courlis/ui';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MailProviderResponse } from '../../data/api/generated';
import { useStartOAuthMutation } from '../../data/oauth';

interface ProviderHelpProps {
  provider: MailProviderResponse;
  address: string;
}

export function ProviderHelp({ provider, address }: ProviderHelpProps): ReactNode {
  const { t } = useTranslation('mailboxes');
  const startOAuth = useStartOAuthMutation();
  const { name, oauthProvider } = provider;
  if (!name) {
    return null;
  }
  if (oauthProvider) {
    const onPress = (): void =>
      startOAuth.mutate({ provider: oauthProvider, purpose: 'mailbox', loginHint: address });
    return (
      <Banner
        icon={Info}
        tone="primary"
        message={t('help.oauth', { name: t(`kinds.${oauthProvider}`) })}
        action={{ label: t('help.continue'), onPress }}
      />
    );
  }
  if (!provider.imap) {
    return <Banner icon={Info} message={t('help.noImap', { name })} />;
  }
  return (
    <>
      {provider.requiresAppPassword && (
        <Banner icon={KeyRound} tone="neutral" message={t('help.appPassword', { name })} />
      )}
      {provider.requiresEnablingImap && (
        <Banner icon={Info} tone="neutral" message={t('help.enableImap', { name })} />
      )}
    </>
  );
}
