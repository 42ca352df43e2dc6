/** `npm run dev:reset`: deletes the development data. */

import { loadDevConfig } from './config';
import { checkPortIsFree, checkServerPackages } from './prerequisites';
import { runDevCommand } from './processes';

try {
  const config = loadDevConfig(false);
  checkServerPackages();
  await checkPortIsFree(config.apiPort, 'API_PORT');
  await runDevCommand(config, 'reset');
  console.log('The development data is deleted. `npm run dev` seeds it again.');
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
