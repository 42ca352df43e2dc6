import {
  colors,
  Icon,
  IconButton,
  type IconSource,
  MIN_TOUCH_SIZE,
  radius,
  Row,
  SCREEN_MARGIN,
  spacing,
  Touchable,
} from '@courlis/ui';
import Bold from 'lucide-react-native/icons/bold';
import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { type ReactNode, type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useIntegration } from '../../data/integrations';
import { SuggestDraftButton } from '../ai/WritingAssistant';
import { InsertAvailabilityButton } from '../booking/InsertAvailabilityButton';
import { DrivePickerButton } from '../connectors/DrivePickerButton';
import type { TextFormat } from './editor/editorPage';
import { LinkButton } from './editor/LinkButton';
import type { EditorHandle } from './editor/RichTextEditor';
import { TemplateButton } from './TemplateButton';
import { useAttachFiles } from './useAttachFiles';

const FORMAT_BUTTONS = [
  { format: 'bold', icon: Bold },
  { format: 'italic', icon: Italic },
  { format: 'list', icon: List },
] as const;

const BUTTON_COUNT_WITHOUT_DRIVE = 8;

interface ToggleButtonProps {
  icon: IconSource;
  label: string;
  isActive: boolean;
  onPress: () => void;
}

function ToggleButton({ icon, label, isActive, onPress }: ToggleButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.toggleButton, isActive && styles.active]}
    >
      <Icon source={icon} size={22} color={isActive ? 'primary' : 'textSecondary'} />
    </Touchable>
  );
}

interface ComposeToolbarProps {
  editorRef: RefObject<EditorHandle | null>;
  activeFormats: TextFormat[];
  onSuggestDraft: () => void;
}

/** When the buttons do not all fit, a toggle switches between formatting and insertion. */
export function ComposeToolbar({
  editorRef,
  activeFormats,
  onSuggestDraft,
}: ComposeToolbarProps): ReactNode {
  const { t } = useTranslation('compose');
  const { addAttachment, pickAttachments } = useAttachFiles();
  const [isFormatting, setIsFormatting] = useState(false);
  const buttonCount = BUTTON_COUNT_WITHOUT_DRIVE + (useIntegration('drive') ? 1 : 0);
  const fitsAllButtons = useWindowDimensions().width >= buttonCount * MIN_TOUCH_SIZE;

  const formattingButtons = (
    <>
      {FORMAT_BUTTONS.map(({ format, icon }) => (
        <ToggleButton
          key={format}
          icon={icon}
          label={t(`editor.${format}`)}
          isActive={activeFormats.includes(format)}
          onPress={() => editorRef.current?.toggleFormat(format)}
        />
      ))}
      <LinkButton onInsert={(url, label) => editorRef.current?.insertLink(url, label)} />
    </>
  );
  const insertionButtons = (
    <>
      <IconButton icon={Paperclip} label={t('attachments.add')} onPress={pickAttachments} />
      <DrivePickerButton
        onPick={(upload) => addAttachment({ ...upload, uri: null, isLink: false })}
      />
      <InsertAvailabilityButton editorRef={editorRef} />
      <TemplateButton onInsert={(text) => editorRef.current?.insertText(text)} />
    </>
  );
  return (
    <Row justify="space-between" style={[styles.bar, !fitsAllButtons && styles.compactBar]}>
      {!fitsAllButtons && (
        <ToggleButton
          icon={CaseSensitive}
          label={t('editor.formatting')}
          isActive={isFormatting}
          onPress={() => setIsFormatting(!isFormatting)}
        />
      )}
      {(fitsAllButtons || isFormatting) && formattingButtons}
      {(fitsAllButtons || !isFormatting) && insertionButtons}
      <SuggestDraftButton onPress={onSuggestDraft} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Cancels most of the footer's padding, to leave more room above the keyboard.
  bar: { marginHorizontal: -SCREEN_MARGIN, marginVertical: -spacing.sm },
  compactBar: { paddingHorizontal: spacing.sm },
  toggleButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  active: { backgroundColor: colors.primaryFill },
});
