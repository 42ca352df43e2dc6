/** `npm run dev`: prepares the database, then runs every process until Ctrl-C. */

import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import { type DevConfig, loadDevConfig } from './config';
import { EMULATOR_HOST, EMULATOR_LISTENERS } from './mailEmulator/ports';
import { checkPortIsFree, checkServerPackages } from './prerequisites';
import { getMetroProcess, listServerProcesses, runDevCommand } from './processes';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

const { values: options } = parseArgs({
  options: {
    e2e: { type: 'boolean', default: false },
    // `server` or `metro`.
    only: { type: 'string' },
  },
});

async function waitForUrl(url: string): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await fetch(url).catch(() => undefined))) {
    if (Date.now() > deadline) {
      throw new Error(`${url} did not respond within ${STARTUP_TIMEOUT_MS} ms.`);
    }
    await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function prepareServer(config: DevConfig): Promise<void> {
  checkServerPackages();
  for (const port of [config.apiPort, ...config.emulatorPorts]) {
    await checkPortIsFree(port, 'API_PORT');
  }
  if (options.e2e) {
    await runDevCommand(config, 'reset');
  }
  await runDevCommand(config, 'prepare');
}

async function seedAndPrintAddresses(config: DevConfig): Promise<void> {
  await waitForUrl(
    `http://${EMULATOR_HOST}:${config.emulatorPorts[EMULATOR_LISTENERS.indexOf('rest')]}`,
  );
  const [demoEmail] = await Promise.all([
    runDevCommand(config, 'seed'),
    waitForUrl(`${config.apiUrl}/health`),
  ]);
  console.log(`
Courlis is running. Ctrl-C stops it.

  Browser preview  ${config.previewUrl}
  Dev console      ${config.apiUrl}/dev/
  API              ${config.apiUrl}
  Demo login       ${demoEmail} (the dev console shows the code)
`);
}

async function runProcesses(): Promise<void> {
  const config = loadDevConfig(options.e2e);
  const runsServer = options.only !== 'metro';
  const runsMetro = options.only !== 'server';
  if (runsMetro) {
    await checkPortIsFree(config.metroPort, 'METRO_PORT');
  }
  if (runsServer) {
    await prepareServer(config);
  }
  const { commands, result } = concurrently(
    [
      ...(runsServer ? listServerProcesses(config) : []),
      ...(runsMetro ? [getMetroProcess(config)] : []),
    ],
    { prefix: 'name', killOthersOn: ['failure', 'success'] },
  );
  let isTerminating = false;
  process.once('SIGTERM', () => (isTerminating = true));
  const exit = result.catch(() => {
    if (!isTerminating) {
      throw new Error('A process stopped unexpectedly; its output is above.');
    }
  });
  try {
    await Promise.all([exit, runsServer && seedAndPrintAddresses(config)]);
  } finally {
    commands.forEach((command) => command.kill());
  }
}

await runProcesses().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
