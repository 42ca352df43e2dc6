/** Runs `npm run generate` and fails if that changed a file. */

import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_FILES = [
  'server/openapi.json',
  'packages/mobile/src/data/api/generated.ts',
  'packages/mobile/src/data/api/generatedSchemas.ts',
];

const previousContents = GENERATED_FILES.map((filePath) => readFileSync(filePath, 'utf8'));
execFileSync('npm', ['run', 'generate']);
const staleFiles = GENERATED_FILES.filter(
  (filePath, index) => readFileSync(filePath, 'utf8') !== previousContents[index],
);
if (staleFiles.length > 0) {
  console.error(
    `These generated files were stale; commit their new content:\n${staleFiles.join('\n')}`,
  );
  process.exitCode = 1;
}
