import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeServices, type FakeServices } from '../../../dev/testing/fakeServices';
import { buildMailbox } from '../../../dev/testing/fixtures/mailbox';
import { buildUser } from '../../../dev/testing/fixtures/user';
import { ErrorReply } from '../../../dev/testing/inMemoryServer';
import {
  openScreen,
  pressButton,
  renderScreen,
  renderSignedInApp,
} from '../../../dev/testing/renderApp';
import type { MailboxPage, MailboxResponse, MailProviderResponse } from '../../data/api/generated';
import { queryClient } from '../../data/queryClient';
import { USER_QUERY_KEY } from '../../data/user';

const UNKNOWN_PROVIDER: MailProviderResponse = {
  name: null,
  oauthProvider: null,
  imap: null,
  smtp: null,
  requiresAppPassword: false,
  requiresEnablingImap: false,
};

let services: FakeServices;

function serveMailbox(overrides: Partial<MailboxResponse>) {
  services.server.on<MailboxPage>('GET /mailboxes', () => ({
    items: [buildMailbox(overrides)],
    nextCursor: null,
  }));
}

async function submitImapForm() {
  await renderScreen(services, 'ImapConnection');
  fireEvent.changeText(screen.getByLabelText('Email address'), 'lea@icloud.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'secret');
  await pressButton('Connect');
}

beforeEach(() => {
  services = createFakeServices();
  services.server.on<MailProviderResponse>('POST /mail-provider-lookups', () => ({
    ...UNKNOWN_PROVIDER,
    name: 'iCloud',
    requiresAppPassword: true,
    imap: { host: 'imap.mail.me.com', port: 993, tls: 'implicit', username: 'lea' },
    smtp: { host: 'smtp.mail.me.com', port: 587, tls: 'starttls', username: 'lea@icloud.com' },
  }));
});

it('connects with the discovered server settings', async () => {
  await submitImapForm();

  await waitFor(() =>
    expect(services.server.listRequests('POST /mailboxes')[0]?.body).toMatchObject({
      imapHost: 'imap.mail.me.com',
      imapUsername: 'lea',
      smtpPort: 587,
    }),
  );
});

it('suggests the sign-in address for the first mailbox', async () => {
  await renderSignedInApp(services);
  await waitFor(() => expect(queryClient.getQueryData(USER_QUERY_KEY)).toBeDefined());

  await openScreen('ImapConnection');

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(buildUser().email);
});

it('explains that the provider needs an app password', async () => {
  await submitImapForm();

  expect(await screen.findByText(/iCloud needs a password made for mail apps/)).toBeOnTheScreen();
});

it('opens the server fields when discovery finds nothing', async () => {
  services.server.on('POST /mail-provider-lookups', () => UNKNOWN_PROVIDER);

  await submitImapForm();

  expect(await screen.findByLabelText('IMAP server')).toBeOnTheScreen();
});

it.each([
  ['dns', 'Server not found'],
  ['connect', 'Server not answering'],
  ['tls', 'Connection not secure'],
  ['auth', 'Login refused'],
  ['smtp', 'Sending failed'],
])('names the failed step %s', async (step, expectedText) => {
  services.server.on('POST /mailboxes', () => new ErrorReply(422, 'connection_failed', { step }));

  await submitImapForm();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('opens the consent page from the reconnect banner of a Google mailbox', async () => {
  const authorizationUrl = 'https://accounts.example/authorize';
  serveMailbox({ kind: 'google', status: 'auth_error' });
  services.server.on('POST /oauth-flows', () => ({ authorizationUrl }));
  await renderSignedInApp(services);

  await pressButton('Reconnect');

  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(authorizationUrl));
});

it('updates the progress card on sync:progress', async () => {
  serveMailbox({ status: 'syncing' });
  await renderSignedInApp(services);
  await screen.findByText('Bringing in your mail');

  services.realtime.emit('sync:progress', {
    mailboxId: 'mailbox-1',
    status: 'syncing',
    syncedMessageCount: 1240,
    totalMessageCount: 8300,
  });

  expect(await screen.findByText('1,240 of 8,300')).toBeOnTheScreen();
});

it('shows the administrator state when the organisation must approve the app', async () => {
  await renderScreen(services, 'MailboxOAuth', { error: 'oauth_admin_consent' });

  expect(screen.getByText('Ask your administrator')).toBeOnTheScreen();
});
