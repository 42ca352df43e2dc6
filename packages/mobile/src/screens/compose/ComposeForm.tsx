import { Banner, Column, ListGroup, Screen, SCREEN_MARGIN, spacing } from '@courlis/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useRef, useState } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../components/OfflineBanner';
import type { MailboxResponse } from '../../data/api/generated';
import type { Draft, DraftContent } from '../../data/compose/draftStore';
import { getRefusalMessage } from '../../data/drafts';
import { WritingAssistant } from '../ai/WritingAssistant';
import { AttachmentList } from './AttachmentList';
import { ComposeHeader } from './ComposeHeader';
import { ComposeToolbar } from './ComposeToolbar';
import type { TextFormat } from './editor/editorPage';
import { type EditorHandle, RichTextEditor } from './editor/RichTextEditor';
import { useCursorScrolling } from './editor/useCursorScrolling';
import { EncryptionRow } from './EncryptionRow';
import { FollowUpRow } from './FollowUpRow';
import { HeaderFields } from './HeaderFields';
import { QuotedHistory } from './QuotedHistory';
import { Signature } from './Signature';
import { TrackingRow } from './TrackingRow';
import { useDraftAutosave } from './useDraftAutosave';

interface ComposeFormProps {
  /** Called once, when the form mounts. */
  getInitialDraft: () => Draft;
  mailboxes: MailboxResponse[];
  suggestsDraft?: boolean;
}

export function ComposeForm({
  getInitialDraft,
  mailboxes,
  suggestsDraft = false,
}: ComposeFormProps): ReactNode {
  const { t } = useTranslation('compose');
  const [draft] = useState(getInitialDraft);
  const form = useForm<DraftContent>({ defaultValues: draft.content });
  const finishDraft = useDraftAutosave(draft, form);
  const editorRef = useRef<EditorHandle>(null);
  const [activeFormats, setActiveFormats] = useState<TextFormat[]>([]);
  const [isSuggesting, setIsSuggesting] = useState(suggestsDraft);
  const { scrollViewProps, handleEditorLayout, revealCursor, revealBelowEditor } =
    useCursorScrolling();

  function handleCursorChange(offset: number, formats: TextFormat[]): void {
    revealCursor(offset);
    setActiveFormats((current) => (current.join() === formats.join() ? current : formats));
  }

  return (
    <FormProvider {...form}>
      <Screen
        header={<ComposeHeader mailboxes={mailboxes} finishDraft={finishDraft} />}
        footer={
          <ComposeToolbar
            editorRef={editorRef}
            activeFormats={activeFormats}
            onSuggestDraft={() => setIsSuggesting(true)}
          />
        }
      >
        <ScrollView
          {...scrollViewProps}
          keyboardShouldPersistTaps="always"
          keyboardDismissMode="interactive"
          contentContainerStyle={styles.content}
        >
          <OfflineBanner message={t('offline')} />
          {draft.refusal && (
            <Banner
              inset
              tone="error"
              icon={TriangleAlert}
              message={getRefusalMessage(draft.refusal)}
            />
          )}
          <HeaderFields mailboxes={mailboxes} onSubmitSubject={() => editorRef.current?.focus()} />
          <View onLayout={handleEditorLayout} style={styles.editor}>
            <Controller
              control={form.control}
              name="body"
              render={({ field }) => (
                <RichTextEditor
                  ref={editorRef}
                  body={field.value}
                  autoFocus={draft.content.to.length > 0 && !suggestsDraft}
                  onChange={field.onChange}
                  onCursorChange={handleCursorChange}
                />
              )}
            />
          </View>
          <Column gap="sm" style={styles.belowEditor}>
            <Signature />
            <AttachmentList />
            {draft.content.source && <QuotedHistory source={draft.content.source} />}
            <Pressable
              accessible={false}
              focusable={false}
              onPress={() => editorRef.current?.focus()}
              style={styles.content}
            />
            <WritingAssistant
              editorRef={editorRef}
              isSuggesting={isSuggesting}
              onSuggestionLayout={revealBelowEditor}
              onCloseSuggestion={() => setIsSuggesting(false)}
            />
            <ListGroup>
              <TrackingRow />
              <FollowUpRow />
              <EncryptionRow />
            </ListGroup>
          </Column>
        </ScrollView>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  editor: { padding: SCREEN_MARGIN, paddingBottom: spacing.sm },
  belowEditor: { flexGrow: 1, padding: SCREEN_MARGIN, paddingTop: 0 },
});
