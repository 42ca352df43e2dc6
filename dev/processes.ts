import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { ConcurrentlyCommandInput } from 'concurrently';
import { type DevConfig, MOBILE_DIRECTORY, REPOSITORY_DIRECTORY, SERVER_DIRECTORY } from './config';

export function listServerProcesses(config: DevConfig): ConcurrentlyCommandInput[] {
  const { host, apiPort, emulatorPorts, dataDirectory, environment } = config;
  const emulatorOptions = `--first-port ${emulatorPorts[0]} --certificate "${dataDirectory}/server.pem" --state-file "${dataDirectory}/mail.json"`;
  const processes = [
    {
      name: 'mail',
      command: `node --import=tsx dev/mailEmulator/main.ts ${emulatorOptions} > /dev/null`,
      cwd: REPOSITORY_DIRECTORY,
    },
    {
      name: 'api',
      command: `gunicorn dev.app:app --bind ${host}:${apiPort} --threads 100 --graceful-timeout 1 --log-level warning`,
    },
    {
      name: 'worker',
      command: 'celery --quiet --app dev.app:celery worker --pool threads --concurrency 6',
    },
    {
      name: 'scheduler',
      command: `celery --quiet --app dev.app:celery beat --schedule "${dataDirectory}/schedule"`,
    },
    { name: 'watcher', command: 'flask --app dev.app watch-mailboxes' },
  ];
  return processes.map((process) => ({ cwd: SERVER_DIRECTORY, env: environment, ...process }));
}

export function getMetroProcess({
  host,
  metroPort,
  environment,
}: DevConfig): ConcurrentlyCommandInput {
  return {
    name: 'metro',
    command: `metro serve --config dev/metro.config.js --host ${host} --port ${metroPort}`,
    cwd: MOBILE_DIRECTORY,
    env: environment,
  };
}

/** Runs `flask dev <commandName>` and returns its output. It rejects with the command's message. */
export async function runDevCommand(config: DevConfig, commandName: string): Promise<string> {
  try {
    const options = { cwd: SERVER_DIRECTORY, env: config.environment };
    const { stdout } = await promisify(execFile)('flask', ['dev', commandName], options);
    return stdout.trim();
  } catch (error) {
    throw new Error((error as { stderr: string }).stderr.trim(), { cause: error });
  }
}
