import { buffer } from 'node:stream/consumers';
import { ImapFlow } from 'imapflow';
import type { IMAPServer } from 'imapkit';
import { SMTPServer, type SMTPServerAuthentication, type SMTPServerSession } from 'smtp-server';
import { ensureAccount } from './accounts';
import { EMULATOR_HOST } from './ports';

/** Recipients with which a developer sees the outbox's states: `unknown@…` and `dropped@…`. */
const REFUSED_RECIPIENT_PATTERN = /^unknown[-@]/;
const DROPPING_RECIPIENT_PATTERN = /^dropped[-@]/;

/** Rejects unless the IMAP server accepts the same password or access token. */
async function verifyCredentials(imapPort: number, auth: SMTPServerAuthentication): Promise<void> {
  const client = new ImapFlow({
    host: EMULATOR_HOST,
    port: imapPort,
    doSTARTTLS: false,
    verifyOnly: true,
    logger: false,
    auth: {
      user: auth.username ?? '',
      pass: auth.password ?? undefined,
      accessToken: auth.accessToken,
    },
  });
  await client.connect();
}

function findSentFolder(imapServer: IMAPServer, address: string): string {
  const folders = imapServer.control.account(address).listMailboxes();
  return folders.find(({ specialUse }) => specialUse?.includes('\\Sent'))?.path ?? 'Sent';
}

/** Creates an SMTP server that delivers to each recipient. imapkit's own delivers to the sender. */
export function createSmtpServer(
  imapServer: IMAPServer,
  imapPort: number,
  certificate: Buffer,
): SMTPServer {
  // Google and Microsoft, which take XOAUTH2, file their own Sent copy.
  const oauthUsers = new WeakMap<SMTPServerSession, string | undefined>();

  function storeMessage(address: string, folder: string, raw: Buffer, flags: string[] = []): void {
    ensureAccount(imapServer, address);
    imapServer.control.account(address).addMessage(folder, { raw, flags });
  }

  function deliverMessage(raw: Buffer, session: SMTPServerSession): void {
    const addresses = session.envelope.rcptTo.map(({ address }) => address.toLowerCase());
    addresses.forEach((address) => storeMessage(address, 'INBOX', raw));
    const sender = oauthUsers.get(session);
    if (sender) {
      storeMessage(sender, findSentFolder(imapServer, sender), raw, ['\\Seen']);
    }
    if (addresses.some((address) => DROPPING_RECIPIENT_PATTERN.test(address))) {
      [...smtpServer.connections].find((connection) => connection.id === session.id)?.close();
    }
  }

  const smtpServer = new SMTPServer({
    key: certificate,
    cert: certificate,
    authMethods: ['PLAIN', 'LOGIN', 'XOAUTH2'],
    authOptional: true,
    disableReverseLookup: true,
    greetingDelay: 0,
    onAuth(auth, session, callback) {
      if (auth.method === 'XOAUTH2') {
        oauthUsers.set(session, auth.username);
      }
      verifyCredentials(imapPort, auth).then(
        () => callback(null, { user: auth.username }),
        () => callback(new Error('5.7.8 Invalid credentials')),
      );
    },
    onRcptTo({ address }, _session, callback) {
      callback(REFUSED_RECIPIENT_PATTERN.test(address) ? new Error('5.1.1 No such user') : null);
    },
    onData(stream, session, callback) {
      buffer(stream)
        .then((raw) => deliverMessage(raw, session))
        .then(() => callback(), callback);
    },
  });
  return smtpServer.on('error', (error) =>
    console.error(`SMTP connection error: ${error.message}`),
  );
}
