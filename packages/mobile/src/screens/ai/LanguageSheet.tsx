import { SelectSheet } from '@courlis/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TranslationLanguage } from '../../data/api/generated';

interface LanguageSheetProps {
  visible: boolean;
  /** While a language is selected, the sheet also offers to stop translating. */
  language?: TranslationLanguage;
  onChange: (language: TranslationLanguage | undefined) => void;
  onClose: () => void;
}

export function LanguageSheet({ language, ...sheet }: LanguageSheetProps): ReactNode {
  const { t } = useTranslation('ai');
  const options = Object.values(TranslationLanguage).map((value) => ({
    value,
    label: t(`languages.${value}`),
  }));
  const originalOption = { value: undefined, label: t('translation.originalLanguage') };
  return (
    <SelectSheet<TranslationLanguage | undefined>
      {...sheet}
      title={t('translation.chooseLanguage')}
      options={language ? [originalOption, ...options] : options}
      value={language}
    />
  );
}
