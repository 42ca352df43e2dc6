import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftBody } from '../../../data/compose/draftStore';
import { getServices, type WebViewHandle } from '../../../runtime/services';
import {
  EDITOR_PAGE,
  type EditorCommand,
  type EditorEvent,
  MIN_EDITOR_HEIGHT,
  type TextFormat,
} from './editorPage';

export interface EditorHandle {
  getBody(): DraftBody;
  focus(): void;
  toggleFormat(format: TextFormat): void;
  replaceText(text: string): void;
  replaceHtml(html: string): void;
  insertText(text: string): void;
  insertHtml(html: string): void;
  /** With an empty `label`, links the selected text or inserts the URL itself. */
  insertLink(url: string, label: string): void;
}

interface RichTextEditorProps {
  /** Loaded when the page starts. Later changes go through the handle. */
  body: DraftBody;
  autoFocus: boolean;
  onChange: (body: DraftBody) => void;
  /** `offset` is the distance from the editor's top to the cursor's bottom, or 0 without focus. */
  onCursorChange: (offset: number, formats: TextFormat[]) => void;
  ref: Ref<EditorHandle>;
}

/** An editor that grows with its content, for use inside a scroll view. */
export function RichTextEditor({
  body,
  autoFocus,
  onChange,
  onCursorChange,
  ref,
}: RichTextEditorProps): ReactNode {
  const { t } = useTranslation('compose');
  const { WebView } = getServices();
  const webViewRef = useRef<WebViewHandle>(null);
  const [height, setHeight] = useState(MIN_EDITOR_HEIGHT);

  function sendCommand(command: EditorCommand): void {
    webViewRef.current?.postMessage(JSON.stringify(command));
  }

  function focusEditor(): void {
    webViewRef.current?.requestFocus();
    sendCommand({ name: 'focus' });
  }

  useImperativeHandle(ref, () => ({
    getBody: () => body,
    focus: focusEditor,
    toggleFormat(format) {
      focusEditor();
      sendCommand({ name: 'toggleFormat', format });
    },
    replaceText: (text) => sendCommand({ name: 'replaceText', text }),
    replaceHtml: (html) => sendCommand({ name: 'replaceHtml', html }),
    insertText: (text) => sendCommand({ name: 'insertText', text }),
    insertHtml: (html) => sendCommand({ name: 'insertHtml', html }),
    insertLink: (url, label) => sendCommand({ name: 'insertLink', url, label }),
  }));

  function handleEvent(event: EditorEvent): void {
    switch (event.type) {
      case 'ready':
        sendCommand({
          name: 'load',
          html: body.html,
          label: t('editor.label'),
          placeholder: t('editor.placeholder'),
        });
        return autoFocus ? focusEditor() : undefined;
      case 'change':
        return onChange(event.body);
      case 'resize':
        return setHeight(Math.max(event.height, MIN_EDITOR_HEIGHT));
      case 'cursor':
        return onCursorChange(event.offset, event.formats);
    }
  }

  return (
    <WebView
      ref={webViewRef}
      source={EDITOR_PAGE}
      label={t('editor.label')}
      scrollEnabled={false}
      onMessage={(data) => handleEvent(JSON.parse(data))}
      style={{ height }}
    />
  );
}
