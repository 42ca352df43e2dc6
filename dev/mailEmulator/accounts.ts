import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import type { IMAPServer, IMAPServerOptions } from 'imapkit';

const ACCOUNT_PASSWORD = 'password';

export function ensureAccount(server: IMAPServer, address: string): void {
  if (!server.control.listUsers().some((user) => user.name === address)) {
    server.control.addUser(address, { password: ACCOUNT_PASSWORD });
  }
}

export function loadAccounts(stateFile: string | undefined): IMAPServerOptions['users'] {
  return stateFile && existsSync(stateFile) ? JSON.parse(readFileSync(stateFile, 'utf8')) : {};
}

export function saveAccounts(server: IMAPServer, stateFile: string): void {
  const entries = server.control
    .listUsers()
    .map(({ name }) => [
      name,
      { password: ACCOUNT_PASSWORD, storage: server.control.account(name).snapshot() },
    ]);
  writeFileSync(`${stateFile}.tmp`, JSON.stringify(Object.fromEntries(entries)));
  renameSync(`${stateFile}.tmp`, stateFile);
}
