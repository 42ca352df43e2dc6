import {
  Avatar,
  Column,
  IconAvatar,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  Text,
} from '@courlis/ui';
import AtSign from 'lucide-react-native/icons/at-sign';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { OfflineBanner } from '../../components/OfflineBanner';
import { StackHeader } from '../../components/StackHeader';
import { OAuthProviderName } from '../../data/api/generated';
import { useStartOAuthMutation } from '../../data/oauth';
import type { RootScreenProps } from '../../navigation/routes';

export function ConnectMailboxScreen({ navigation }: RootScreenProps<'ConnectMailbox'>): ReactNode {
  const { t } = useTranslation('mailboxes');
  const startOAuth = useStartOAuthMutation();
  return (
    <Screen header={<StackHeader />}>
      <OfflineBanner />
      <ScrollContent>
        <Column gap="sm">
          <Text role="heading" variant="title">
            {t('connect.title')}
          </Text>
          <Text color="textSecondary">{t('connect.description')}</Text>
        </Column>
        <ListGroup>
          {Object.values(OAuthProviderName).map((provider) => (
            <ListRow
              key={provider}
              leading={<Avatar name={t(`kinds.${provider}`)} />}
              label={t(`kinds.${provider}`)}
              description={t(`connect.${provider}`)}
              disabled={startOAuth.isPending}
              onPress={() => startOAuth.mutate({ provider, purpose: 'mailbox' })}
            />
          ))}
          <ListRow
            leading={<IconAvatar icon={AtSign} tone="primary" />}
            label={t('connect.otherProvider')}
            description={t('connect.imap')}
            onPress={() => navigation.navigate('ImapConnection')}
          />
        </ListGroup>
        <Footnote icon={RefreshCw} text={t('connect.noMigration')} />
        <Footnote icon={Lock} text={t('connect.encrypted')} />
        <Footnote icon={ShieldCheck} text={t('connect.privacy')} />
      </ScrollContent>
    </Screen>
  );
}
