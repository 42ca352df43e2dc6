import { Banner, IconButton, showSnackbar } from '@courlis/ui';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, type RefObject, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';
import { usePlanGuard } from '../../components/billing/usePlanGuard';
import { HeightObserver } from '../../components/HeightObserver';
import type { DraftContent } from '../../data/compose/draftStore';
import type { EditorHandle } from '../compose/editor/RichTextEditor';
import { DraftTranslation } from './DraftTranslation';
import { SuggestedDraftCard } from './SuggestedDraftCard';

/** The text of a draft with a PIN must not reach the model. */
function useIsEncrypted(): boolean {
  return useWatch<DraftContent, 'pin'>({ name: 'pin' }) !== null;
}

export function SuggestDraftButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation('ai');
  const isEncrypted = useIsEncrypted();
  const handlePress = usePlanGuard(() => (isEncrypted ? showSnackbar(t('encrypted')) : onPress()));
  return <IconButton icon={Sparkles} color="ai" label={t('draft.request')} onPress={handlePress} />;
}

interface WritingAssistantProps {
  editorRef: RefObject<EditorHandle | null>;
  isSuggesting: boolean;
  onSuggestionLayout: (event: LayoutChangeEvent) => void;
  onCloseSuggestion: () => void;
}

/** The AI cards of Compose. Text that one of them replaces stays one tap away. */
export function WritingAssistant({
  editorRef,
  isSuggesting,
  onSuggestionLayout,
  onCloseSuggestion,
}: WritingAssistantProps): ReactNode {
  const { t } = useTranslation(['ai', 'common']);
  const isEncrypted = useIsEncrypted();
  const [replacedHtmlStack, setReplacedHtmlStack] = useState<string[]>([]);
  const [lastReplacedHtml, ...earlierHtmlStack] = replacedHtmlStack;

  function replaceBody(text: string): void {
    const body = editorRef.current?.getBody();
    if (body?.text.trim()) {
      setReplacedHtmlStack([body.html, ...replacedHtmlStack]);
    }
    editorRef.current?.replaceText(text);
    onCloseSuggestion();
  }

  function restoreBody(html: string): void {
    const currentHtml = editorRef.current?.getBody().html ?? '';
    editorRef.current?.replaceHtml(html);
    setReplacedHtmlStack(earlierHtmlStack);
    showSnackbar(t('restored'), {
      action: {
        label: t('redo'),
        onPress() {
          editorRef.current?.replaceHtml(currentHtml);
          setReplacedHtmlStack(replacedHtmlStack);
        },
      },
    });
  }

  return (
    <>
      {lastReplacedHtml !== undefined && (
        <Banner
          tone="ai"
          icon={Undo2}
          message={t('replaced')}
          action={{ label: t('common:undo'), onPress: () => restoreBody(lastReplacedHtml) }}
        />
      )}
      {!isEncrypted && !isSuggesting && <DraftTranslation onUse={replaceBody} />}
      {!isEncrypted && isSuggesting && (
        <HeightObserver onChange={onSuggestionLayout}>
          <SuggestedDraftCard onUse={replaceBody} onClose={onCloseSuggestion} />
        </HeightObserver>
      )}
    </>
  );
}
