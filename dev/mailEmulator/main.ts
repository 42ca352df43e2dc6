/** Runs a mail provider on loopback and prints its ports as one line of JSON. */

import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { parseArgs } from 'node:util';
import imapkit, { type IMAPServerOptions } from 'imapkit';
import { loadAccounts, saveAccounts } from './accounts';
import { EMULATOR_HOST, EMULATOR_LISTENERS, type EmulatorListener } from './ports';
import { createSmtpServer } from './smtpServer';

const SAVE_INTERVAL_MS = 30_000;

const GENERIC_PROVIDER = {
  plugins: [
    'AUTH-PLAIN',
    'CONDSTORE',
    'ENABLE',
    'ID',
    'IDLE',
    'LITERALPLUS',
    'MOVE',
    'NAMESPACE',
    'SASL-IR',
    'SPECIAL-USE',
    'STARTTLS',
    'UIDPLUS',
    'UNSELECT',
    'XOAUTH2',
  ],
  storage: {
    INBOX: {},
    '': {
      separator: '/',
      folders: {
        Archive: { 'special-use': '\\Archive' },
        Drafts: { 'special-use': '\\Drafts' },
        Junk: { 'special-use': '\\Junk' },
        Sent: { 'special-use': '\\Sent' },
        Trash: { 'special-use': '\\Trash' },
      },
    },
  },
};

const OAUTH_PROVIDER: IMAPServerOptions['oauth'] = {
  google: true,
  // imapkit takes one mail scope, and only the identity scopes are common to both providers.
  mailScope: 'email',
  microsoft: true,
  refreshTokens: 'always',
  rotateRefreshTokens: true,
  clients: {
    courlis: {
      name: 'Courlis',
      secret: 'secret',
      redirectUris: ['http://127.0.0.1/oauth/callback'],
    },
  },
};

const { values: options } = parseArgs({
  options: {
    certificate: { type: 'string', default: '' },
    'first-port': { type: 'string' },
    profile: { type: 'string' },
    'state-file': { type: 'string' },
  },
});

/** Without --first-port, every listener takes a free port. */
function getRequestedPort(listener: EmulatorListener): number {
  const firstPort = options['first-port'];
  return firstPort ? Number(firstPort) + EMULATOR_LISTENERS.indexOf(listener) : 0;
}

function getBoundPort(server: { address(): unknown } | null): number {
  return (server?.address() as AddressInfo).port;
}

const certificate = readFileSync(options.certificate);
const stateFile = options['state-file'];

const imapServer = imapkit({
  ...(options.profile ? { profile: options.profile } : GENERIC_PROVIDER),
  users: loadAccounts(stateFile),
  credentials: { key: certificate, cert: certificate },
  tls: { host: EMULATOR_HOST, port: getRequestedPort('imapTls') },
  rest: { host: EMULATOR_HOST, port: getRequestedPort('rest') },
  oauth: { ...OAUTH_PROVIDER, host: EMULATOR_HOST, port: getRequestedPort('oauth') },
  dav: { host: EMULATOR_HOST, port: getRequestedPort('dav'), secure: true },
});
const imapPort = await imapServer.start(getRequestedPort('imapStarttls'), EMULATOR_HOST);

const smtpServer = createSmtpServer(imapServer, imapPort, certificate).listen(
  getRequestedPort('smtpStarttls'),
  EMULATOR_HOST,
);
await once(smtpServer, 'listening');

if (stateFile) {
  setInterval(() => saveAccounts(imapServer, stateFile), SAVE_INTERVAL_MS);
  process.on('exit', () => saveAccounts(imapServer, stateFile));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit());
  }
}

const boundPorts: Record<EmulatorListener, number> = {
  imapStarttls: imapPort,
  imapTls: getBoundPort(imapServer.tlsServer),
  smtpStarttls: getBoundPort(smtpServer),
  rest: getBoundPort(imapServer.restServer),
  oauth: getBoundPort(imapServer.oauthServer),
  dav: getBoundPort(imapServer.davServer),
};
console.log(JSON.stringify(boundPorts));
