import { AiCard, Button, Row, Tag, Text } from '@courlis/ui';
import Banknote from 'lucide-react-native/icons/banknote';
import Calendar from 'lucide-react-native/icons/calendar';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanGuard } from '../../components/billing/usePlanGuard';
import { useSummaryQuery } from '../../data/ai';
import type { ThreadDetail } from '../../data/api/generated';
import { SaveNoteButton } from '../connectors/SaveNoteButton';
import { ModelAnswerView } from './ModelAnswerView';

export function SummaryCard({ thread }: { thread: ThreadDetail }): ReactNode {
  const { t } = useTranslation('ai');
  const query = useSummaryQuery(thread);
  const requestSummary = usePlanGuard(() => void query.refetch());
  if (thread.messages.every(({ encrypted }) => encrypted)) {
    return null;
  }
  if (query.isPending && !query.isFetching) {
    return (
      <Row>
        <Button
          variant="ai"
          size="small"
          icon={Sparkles}
          label={t('summary.request')}
          onPress={requestSummary}
        />
      </Row>
    );
  }
  return (
    <AiCard label={t('summary.title')}>
      <ModelAnswerView query={query}>
        {({ summary, amounts, dates }) => (
          <>
            <Text selectable variant="bodySmall" color="textBody">
              {summary}
            </Text>
            {amounts.length + dates.length > 0 && (
              <Row gap="sm" wrap>
                {[...new Set([...amounts, ...dates])].map((fact) => (
                  <Tag
                    key={fact}
                    icon={amounts.includes(fact) ? Banknote : Calendar}
                    label={fact}
                  />
                ))}
              </Row>
            )}
            <SaveNoteButton threadId={thread.id} summary={summary} />
          </>
        )}
      </ModelAnswerView>
    </AiCard>
  );
}
