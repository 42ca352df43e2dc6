/** Checks what can be checked of `android/` and `ios/` without an SDK. */

import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { MOBILE_DIRECTORY, REPOSITORY_DIRECTORY } from '../dev/config';

const BUILD_FILES = [
  {
    fileName: 'android/settings.gradle',
    baseDirectory: 'android',
    pathPattern: /includeBuild\(["'](.+?)["']\)/g,
  },
  {
    fileName: 'android/app/build.gradle',
    baseDirectory: 'android/app',
    pathPattern: /\bfile\("(.+?)"\)/g,
  },
  {
    fileName: 'ios/Podfile',
    baseDirectory: '../../node_modules',
    pathPattern: /require_node_script\('(.+?)'\)/g,
  },
  {
    fileName: 'ios/Courlis.xcodeproj/project.pbxproj',
    baseDirectory: 'ios',
    pathPattern: /path = "?((?:Courlis|\.\.)\/.+?)"?;/g,
  },
];

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: { android: unknown; ios: unknown } }>;
}

function runReactNative(...cliArguments: string[]): string {
  return execFileSync('react-native', cliArguments, { cwd: MOBILE_DIRECTORY, encoding: 'utf8' });
}

function listMissingPaths(): string[] {
  return BUILD_FILES.flatMap(({ fileName, baseDirectory, pathPattern }) => {
    const matches = readFileSync(path.join(MOBILE_DIRECTORY, fileName), 'utf8').matchAll(
      pathPattern,
    );
    return Array.from(matches, ([, namedPath = '']) => namedPath)
      .filter((namedPath) => !existsSync(path.join(MOBILE_DIRECTORY, baseDirectory, namedPath)))
      .map((namedPath) => `${fileName} names ${namedPath}, which does not exist`);
  });
}

function listPartlyLinkedPackages(): string[] {
  const { dependencies }: AutolinkingConfig = JSON.parse(runReactNative('config'));
  return Object.entries(dependencies)
    .filter(([, { platforms }]) => !platforms.android || !platforms.ios)
    .map(([packageName]) => `${packageName} is not autolinked on both platforms`);
}

runReactNative('codegen', '--outputPath', path.join(REPOSITORY_DIRECTORY, '.cache/codegen'));
const problems = [...listMissingPaths(), ...listPartlyLinkedPackages()];
if (problems.length > 0) {
  throw new Error(problems.join('\n'));
}
console.log('Codegen, autolinking and the paths of the native projects are valid');
