import { existsSync } from 'node:fs';
import path from 'node:path';
import { EMULATOR_LISTENERS } from './mailEmulator/ports';

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server');
export const MOBILE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'packages/mobile');
export const PYTHON_BIN_DIRECTORY = path.join(SERVER_DIRECTORY, '.venv/bin');

const E2E_PORT_OFFSET = 20;
const DATABASE_NAME_PATTERN = /^(\w[\w+]*:\/\/[^/]*\/)([^?]+)/;

export interface DevConfig {
  host: string;
  apiPort: number;
  apiUrl: string;
  /** The ports that follow `apiPort`. */
  emulatorPorts: number[];
  metroPort: number;
  previewUrl: string;
  dataDirectory: string;
  /** The environment of every child process. */
  environment: NodeJS.ProcessEnv;
}

/** Reads the environment and `.env`. With `isE2e`, the database and ports are separate ones. */
export function loadDevConfig(isE2e: boolean): DevConfig {
  const envFile = path.join(REPOSITORY_DIRECTORY, '.env');
  if (existsSync(envFile)) {
    process.loadEnvFile(envFile);
  }
  const portOffset = isE2e ? E2E_PORT_OFFSET : 0;
  const host = process.env.DEV_HOST || '127.0.0.1';
  const apiPort = Number(process.env.API_PORT || 5050) + portOffset;
  const metroPort = Number(process.env.METRO_PORT || 8081) + portOffset;
  const apiUrl = `http://${host}:${apiPort}`;
  const devDatabaseUrl = process.env.DATABASE_URL || 'postgresql:///courlis_dev';
  const databaseUrl = isE2e
    ? devDatabaseUrl.replace(DATABASE_NAME_PATTERN, '$1$2_e2e')
    : devDatabaseUrl;
  const databaseName = DATABASE_NAME_PATTERN.exec(databaseUrl)?.[2];
  if (!databaseName) {
    throw new Error('DATABASE_URL must end with a database name, as in postgresql:///courlis_dev.');
  }
  return {
    host,
    apiPort,
    apiUrl,
    emulatorPorts: EMULATOR_LISTENERS.map((_listener, index) => apiPort + 1 + index),
    metroPort,
    previewUrl: `http://localhost:${metroPort}`,
    dataDirectory: path.join(REPOSITORY_DIRECTORY, '.dev', databaseName),
    environment: {
      ...process.env,
      PATH: `${PYTHON_BIN_DIRECTORY}${path.delimiter}${process.env.PATH}`,
      FLASK_APP: 'dev.app',
      DATABASE_URL: databaseUrl,
      API_PORT: String(apiPort),
      METRO_PORT: String(metroPort),
      API_URL: apiUrl,
    },
  };
}
