import { buffer } from 'node:stream/consumers';
import { ImapFlow } from 'imapflow';
import type { IMAPServer } from 'imapkit';
import { SMTPServer, type SMTPServerAuthentication } from 'smtp-server';
import { ensureAccount } from './accounts';
import { EMULATOR_HOST } from './ports';

/** Rejects unless the IMAP server accepts the same password or access token. */
async function verifyCredentials(imapPort: number, auth: SMTPServerAuthentication): Promise<void> {
  const client = new ImapFlow({
    host: EMULATOR_HOST,
    port: imapPort,
    doSTARTTLS: false,
    verifyOnly: true,
    logger: false,
    auth: { user: auth.username ?? '', pass: auth.password ?? undefined, accessToken: auth.accessToken },
  });
  await client.connect();
}

/** Creates an SMTP server that delivers to each recipient. imapkit's own delivers to the sender. */
export function createSmtpServer(
  imapServer: IMAPServer,
  imapPort: number,
  certificate: Buffer,
): SMTPServer {
  const smtpServer = new SMTPServer({
    key: certificate,
    cert: certificate,
    authMethods: ['PLAIN', 'LOGIN', 'XOAUTH2'],
    authOptional: true,
    disableReverseLookup: true,
    onAuth(auth, _session, callback) {
      verifyCredentials(imapPort, auth).then(
        () => callback(null, { user: auth.username }),
        () => callback(new Error('5.7.8 Invalid credentials')),
      );
    },
    onData(stream, session, callback) {
      buffer(stream)
        .then((raw) => {
          for (const recipient of session.envelope.rcptTo) {
            const address = recipient.address.toLowerCase();
            ensureAccount(imapServer, address);
            imapServer.control.account(address).addMessage('INBOX', { raw });
          }
        })
        .then(() => callback(), callback);
    },
  });
  return smtpServer.on('error', (error) =>
    console.error(`SMTP connection error: ${error.message}`),
  );
}
