import { Button, Chip, Row, Text } from '@courlis/ui';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDraftSuggestionQuery } from '../../data/ai';
import { type DraftSuggestionRequest, DraftTone } from '../../data/api/generated';
import type { DraftContent } from '../../data/compose/draftStore';
import { ModelAnswerView } from './ModelAnswerView';
import { SuggestionCard, type SuggestionHandlers } from './SuggestionCard';

function buildRequest(content: DraftContent, tone: DraftTone): DraftSuggestionRequest {
  return {
    tone,
    notes: content.body.text.trim(),
    subject: content.subject,
    recipientName: content.to[0]?.name,
    threadId: content.source?.threadId,
  };
}

export function SuggestedDraftCard({ onUse, onClose }: SuggestionHandlers): ReactNode {
  const { t } = useTranslation('ai');
  const { getValues } = useFormContext<DraftContent>();
  const [request, setRequest] = useState(() => buildRequest(getValues(), 'friendly'));
  const [attemptNumber, setAttemptNumber] = useState(1);
  const query = useDraftSuggestionQuery(request, attemptNumber);

  function requestAnotherDraft(): void {
    setRequest(buildRequest(getValues(), request.tone));
    setAttemptNumber(attemptNumber + 1);
  }

  return (
    <SuggestionCard label={t('draft.title')} onClose={onClose}>
      <Row gap="sm" wrap>
        {Object.values(DraftTone).map((tone) => (
          <Chip
            key={tone}
            label={t(`draft.tones.${tone}`)}
            selected={tone === request.tone}
            onPress={() => setRequest(buildRequest(getValues(), tone))}
          />
        ))}
      </Row>
      <ModelAnswerView query={query}>
        {({ body }) => (
          <>
            <Text selectable color="textBody">
              {body}
            </Text>
            {!request.notes && (
              <Text variant="caption" color="textTertiary">
                {t('draft.hint')}
              </Text>
            )}
            <Row gap="sm" wrap>
              <Button
                flex
                variant="tonal"
                size="small"
                label={t('draft.use')}
                onPress={() => onUse(body)}
              />
              <Button
                size="small"
                icon={RefreshCw}
                label={t('draft.retry')}
                onPress={requestAnotherDraft}
              />
            </Row>
          </>
        )}
      </ModelAnswerView>
    </SuggestionCard>
  );
}
