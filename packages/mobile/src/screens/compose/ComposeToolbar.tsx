import {
  colors,
  Icon,
  IconButton,
  MIN_TOUCH_SIZE,
  radius,
  Row,
  SCREEN_MARGIN,
  spacing,
  Touchable,
} from '@courlis/ui';
import Bold from 'lucide-react-native/icons/bold';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { DrivePickerButton } from '../connectors/DrivePickerButton';
import { InsertAvailabilityButton } from '../booking/InsertAvailabilityButton';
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

interface ComposeToolbarProps {
  editorRef: RefObject<EditorHandle | null>;
  activeFormats: TextFormat[];
  /** Stays visible when the other buttons scroll. */
  pinnedButton: ReactNode;
}

export function ComposeToolbar({
  editorRef,
  activeFormats,
  pinnedButton,
}: ComposeToolbarProps): ReactNode {
  const { t } = useTranslation('compose');
  const { addAttachment, pickAttachments } = useAttachFiles();
  return (
    <Row style={styles.bar}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.buttons}
      >
        {FORMAT_BUTTONS.map(({ format, icon }) => {
          const isActive = activeFormats.includes(format);
          return (
            <Touchable
              key={format}
              aria-label={t(`editor.${format}`)}
              aria-selected={isActive}
              onPress={() => editorRef.current?.toggleFormat(format)}
              style={[styles.formatButton, isActive && styles.active]}
            >
              <Icon source={icon} size={22} color={isActive ? 'primary' : 'textSecondary'} />
            </Touchable>
          );
        })}
        <LinkButton onInsert={(url, label) => editorRef.current?.insertLink(url, label)} />
        <IconButton icon={Paperclip} label={t('attachments.add')} onPress={pickAttachments} />
        <DrivePickerButton
          onPick={(upload) => addAttachment({ ...upload, uri: null, isLink: false })}
        />
        <InsertAvailabilityButton editorRef={editorRef} />
        <TemplateButton onInsert={(text) => editorRef.current?.insertText(text)} />
      </ScrollView>
      {pinnedButton}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Cancels most of the footer's padding, to leave more room above the keyboard.
  bar: {
    marginHorizontal: -SCREEN_MARGIN,
    marginVertical: -spacing.sm,
  },
  buttons: { flexGrow: 1, justifyContent: 'space-between' },
  formatButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  active: { backgroundColor: colors.primaryFill },
});
