import { Button, Row } from '@courlis/ui';
import Languages from 'lucide-react-native/icons/languages';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePlanGuard } from '../../components/billing/usePlanGuard';
import { useDraftTranslationQuery } from '../../data/ai';
import type { DraftTranslationRequest } from '../../data/api/generated';
import type { DraftContent } from '../../data/compose/draftStore';
import { LanguageSheet } from './LanguageSheet';
import { ModelAnswerView } from './ModelAnswerView';
import { SuggestionCard, type SuggestionHandlers } from './SuggestionCard';
import { TranslatedText } from './TranslatedText';

function DraftTranslationCard({
  request,
  onUse,
  onClose,
}: SuggestionHandlers & { request: DraftTranslationRequest }): ReactNode {
  const { t } = useTranslation('ai');
  const query = useDraftTranslationQuery(request);
  const language = t(`languages.${request.language}`);
  return (
    <SuggestionCard label={t('translation.title', { language })} onClose={onClose}>
      <ModelAnswerView query={query}>
        {({ text }) => (
          <>
            <TranslatedText text={text} language={request.language} />
            <Button
              variant="tonal"
              size="small"
              label={t('translation.use')}
              onPress={() => {
                onUse(text);
                onClose();
              }}
            />
          </>
        )}
      </ModelAnswerView>
    </SuggestionCard>
  );
}

/** Offers to translate the draft once it has some text. */
export function DraftTranslation({ onUse }: Pick<SuggestionHandlers, 'onUse'>): ReactNode {
  const { t } = useTranslation('ai');
  const text = useWatch<DraftContent, 'body'>({ name: 'body' }).text.trim();
  const [isChoosing, setIsChoosing] = useState(false);
  const [request, setRequest] = useState<DraftTranslationRequest>();
  const chooseLanguage = usePlanGuard(() => setIsChoosing(true));
  if (request) {
    return (
      <DraftTranslationCard request={request} onUse={onUse} onClose={() => setRequest(undefined)} />
    );
  }
  return (
    text !== '' && (
      <Row>
        <Button
          size="small"
          icon={Languages}
          label={t('translation.request')}
          onPress={chooseLanguage}
        />
        <LanguageSheet
          visible={isChoosing}
          onChange={(language) => setRequest(language && { language, text })}
          onClose={() => setIsChoosing(false)}
        />
      </Row>
    )
  );
}
