import {
  type Language,
  localeLoaders,
  type Namespace,
  type TranslationResources,
} from '@courlis/ui/locales';
import { setDefaultOptions } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import i18next from 'i18next';
import resourcesToBackend from 'i18next-resources-to-backend';
import { initReactI18next } from 'react-i18next';
import { z } from 'zod';
import { getValidationMessage } from './validationMessages';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: TranslationResources;
  }
}

const DATE_LOCALES = { en: enGB, fr };

export const NAMESPACES = Object.keys(localeLoaders.en) as Namespace[];

export function getLanguage(): Language {
  return i18next.language === 'fr' ? 'fr' : 'en';
}

export async function initializeI18n(languageTag: string): Promise<void> {
  z.config({ customError: getValidationMessage });
  i18next.on('languageChanged', () => setDefaultOptions({ locale: DATE_LOCALES[getLanguage()] }));
  await i18next
    .use(initReactI18next)
    .use(
      resourcesToBackend((language: Language, namespace: Namespace) =>
        localeLoaders[language][namespace](),
      ),
    )
    .init({
      lng: languageTag.startsWith('fr') ? 'fr' : 'en',
      fallbackLng: false,
      ns: NAMESPACES,
      defaultNS: 'common',
      interpolation: { escapeValue: false },
      react: { useSuspense: false },
    });
}
