/** Compiles the production entry point for both platforms and fails on development-only modules. */

import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { MOBILE_DIRECTORY, REPOSITORY_DIRECTORY } from '../dev/config';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.cache/bundles');
const HERMES_COMPILER = path.join(
  REPOSITORY_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin/hermesc' : 'linux64-bin/hermesc',
);
const FORBIDDEN_MODULE_PATTERN =
  /packages\/mobile\/dev\/|node_modules\/(react-native-web|react-dom)\/|\.test\.tsx?$/;

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bundleOptions = [
    '--config=dev/bundleCheck/metro.config.js',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ];
  execFileSync('react-native', ['bundle', ...bundleOptions], {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, SHARED_TRANSFORM_DIRECTORY: path.join(OUTPUT_DIRECTORY, 'transforms') },
  });

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const forbiddenModules = sources.filter((source) => FORBIDDEN_MODULE_PATTERN.test(source));
  if (forbiddenModules.length > 0) {
    throw new Error(
      `The ${platform} bundle holds development modules:\n${forbiddenModules.join('\n')}`,
    );
  }
  execFileSync(HERMES_COMPILER, [
    '-w',
    '-O0',
    '-emit-binary',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
  console.log(`${platform}: ${sources.length} modules, none for development only`);
}
