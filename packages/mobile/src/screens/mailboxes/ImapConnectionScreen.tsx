import { Button, ListGroup, ListRow, Screen, ScrollContent } from '@courlis/ui';
import Lock from 'lucide-react-native/icons/lock';
import Server from 'lucide-react-native/icons/server';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Footnote } from '../../components/Footnote';
import { FormTextField } from '../../components/FormTextField';
import { StackHeader } from '../../components/StackHeader';
import { hasErrorCode } from '../../data/apiError';
import { useConnectMailboxMutation, useMailboxListQuery } from '../../data/mailboxes';
import { useUserQuery } from '../../data/user';
import type { RootScreenProps } from '../../navigation/routes';
import { ConnectionSteps } from './ConnectionSteps';
import { ProviderHelp } from './ProviderHelp';
import { ServerFields } from './ServerFields';
import { PROTOCOLS, useImapForm } from './useImapForm';

export function ImapConnectionScreen({
  navigation,
  route,
}: RootScreenProps<'ImapConnection'>): ReactNode {
  const { t } = useTranslation(['mailboxes', 'common']);
  const { data: mailboxes } = useMailboxListQuery();
  const mailbox = mailboxes?.find(({ id }) => id === route.params?.mailboxId);
  const signInAddress = useUserQuery().data?.email ?? '';
  const { form, provider, discoverServers } = useImapForm(
    mailbox,
    mailboxes?.length ? '' : signInAddress,
  );
  const connection = useConnectMailboxMutation();
  const [showsServerFields, setShowsServerFields] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const [address, imapHost] = form.watch(['address', 'imapHost']);

  const validateAndConnect = form.handleSubmit(
    (request) =>
      connection.mutate(request, {
        onSuccess: () => navigation.popTo('Tabs', { screen: 'Inbox' }),
      }),
    (errors) => setShowsServerFields(showsServerFields || !(errors.address || errors.password)),
  );

  async function submitForm(): Promise<void> {
    Keyboard.dismiss();
    await discoverServers();
    await validateAndConnect();
  }

  return (
    <Screen
      header={<StackHeader title={t(mailbox ? 'reconnect' : 'form.title')} />}
      footer={
        <Button
          label={t(connection.isError ? 'tryAgain' : 'form.submit')}
          variant="primary"
          size="large"
          loading={connection.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent
        ref={scrollRef}
        onContentSizeChange={() => connection.isError && scrollRef.current?.scrollToEnd()}
      >
        <FormTextField
          control={form.control}
          name="address"
          label={t('form.address')}
          readOnly={Boolean(mailbox)}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          control={form.control}
          name="password"
          label={t('form.password')}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        {provider && <ProviderHelp provider={provider} address={address} />}
        {showsServerFields ? (
          PROTOCOLS.map((protocol) => (
            <ServerFields key={protocol} control={form.control} protocol={protocol} />
          ))
        ) : (
          <ListGroup>
            <ListRow
              icon={Server}
              label={t('servers.title')}
              description={imapHost || t(provider ? 'servers.notFound' : 'servers.automatic')}
              detail={t('common:edit')}
              onPress={() => {
                connection.reset();
                setShowsServerFields(true);
              }}
            />
          </ListGroup>
        )}
        {hasErrorCode(connection.error, 'connection_failed') ? (
          <ConnectionSteps details={connection.error.details} />
        ) : (
          <ErrorBanner error={connection.error} />
        )}
        <Footnote
          icon={Lock}
          text={t(connection.isError ? 'form.nothingSaved' : 'form.testedFirst')}
        />
      </ScrollContent>
    </Screen>
  );
}
