import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInstance, type TFunction } from 'i18next';
import { REPOSITORY_DIRECTORY } from '../../../dev/config';

/** Returns the app's translation function, so that one script drives both languages. */
export function loadTranslations(language: string): Promise<TFunction> {
  const directory = path.join(REPOSITORY_DIRECTORY, 'packages/ui/locales', language);
  const namespaces = readdirSync(directory).map((fileName) => [
    path.parse(fileName).name,
    JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
  ]);
  return createInstance().init({
    lng: language,
    defaultNS: 'common',
    resources: { [language]: Object.fromEntries(namespaces) },
    interpolation: { escapeValue: false },
  });
}
