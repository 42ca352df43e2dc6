import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { PYTHON_BIN_DIRECTORY } from './config';

export function checkServerPackages(): void {
  if (!existsSync(path.join(PYTHON_BIN_DIRECTORY, 'flask'))) {
    throw new Error('The server packages are missing. Run: poetry -C server install');
  }
}

export async function checkPortIsFree(port: number, variableName: string): Promise<void> {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    throw new Error(`Port ${port} is in use. Stop its process, or set ${variableName} in .env.`);
  }
  await once(server.close(), 'close');
}
