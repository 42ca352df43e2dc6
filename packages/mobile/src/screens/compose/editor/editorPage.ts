/** The page that runs Squire inside the WebView, and the messages that it exchanges. */

import { colors } from '@courlis/ui';
import { editorLibrariesScript } from '../../../components/webView/generated/editorLibraries';
import { THEMED_PAGE_CSS } from '../../../components/webView/pageStyles';
import type { DraftBody } from '../../../data/compose/draftStore';

export type TextFormat = 'bold' | 'italic' | 'list';

export type EditorCommand =
  | { name: 'load'; html: string; label: string; placeholder: string }
  | { name: 'focus' }
  | { name: 'toggleFormat'; format: TextFormat }
  | { name: 'replaceText' | 'insertText'; text: string }
  | { name: 'replaceHtml' | 'insertHtml'; html: string }
  | { name: 'insertLink'; url: string; label: string };

export type EditorEvent =
  | { type: 'ready' }
  | { type: 'change'; body: DraftBody }
  | { type: 'resize'; height: number }
  | { type: 'cursor'; offset: number; formats: TextFormat[] };

export const MIN_EDITOR_HEIGHT = 48;

const EDITOR_CSS = `
  html { overflow: hidden; }
  #editor { min-height: ${MIN_EDITOR_HEIGHT}px; outline: 0; color: ${colors.text}; caret-color: ${colors.primary}; display: flow-root; }
  #editor.empty::before { content: attr(aria-placeholder); position: absolute; color: ${colors.textTertiary}; pointer-events: none; }
  ul, ol { margin: 4px 0; padding-left: 24px; }
`;

// A string, because Hermes does not keep the source of a function.
const EDITOR_SCRIPT = `
  const root = document.getElementById('editor');
  const post = (event) => window.ReactNativeWebView.postMessage(JSON.stringify(event));

  // Pasted colours and fonts are dropped: they would suit either the dark editor or the recipient.
  const editor = new Squire(root, {
    sanitizeToDOMFragment: (html) => document.importNode(DOMPurify.sanitize(html, {
      ALLOWED_TAGS: ['a', 'b', 'blockquote', 'br', 'div', 'em', 'h1', 'h2', 'h3', 'i', 'li', 'ol',
        'p', 'pre', 'strong', 'table', 'tbody', 'td', 'th', 'thead', 'tr', 'u', 'ul'],
      ALLOWED_ATTR: ['href', 'dir'],
      RETURN_DOM_FRAGMENT: true,
    }), true),
  });

  const FORMATS = {
    bold: { tag: 'B', add: 'bold', remove: 'removeBold' },
    italic: { tag: 'I', add: 'italic', remove: 'removeItalic' },
    list: { tag: 'UL', add: 'makeUnorderedList', remove: 'removeList' },
  };

  function updatePlaceholder() {
    root.classList.toggle('empty', !root.textContent && !root.querySelector('li, div + div'));
  }

  function postCursor() {
    if (document.hasFocus()) {
      const formats = Object.keys(FORMATS).filter((name) => editor.hasFormat(FORMATS[name].tag));
      const range = editor.getSelection();
      // A range on an empty line has no rectangle.
      const node = range.endContainer;
      const line = node instanceof Element ? node : (node.parentElement ?? root);
      const { bottom } = range.getClientRects()[0] ?? line.getBoundingClientRect();
      // The page scrolls by itself until the view has grown to its new height.
      post({ type: 'cursor', offset: bottom + window.scrollY, formats });
    }
  }

  function postChange() {
    updatePlaceholder();
    const text = root.innerText.replace(/\\u200b/g, '').replace(/\\n{3,}/g, '\\n\\n').trim();
    post({ type: 'change', body: { html: editor.getHTML(), text } });
    postCursor();
  }

  const commands = {
    load({ html, label, placeholder }) {
      root.setAttribute('aria-label', label);
      root.setAttribute('aria-placeholder', placeholder);
      editor.setHTML(html).moveCursorToEnd();
      updatePlaceholder();
    },
    focus: () => editor.focus(),
    toggleFormat({ format }) {
      const { tag, add, remove } = FORMATS[format];
      editor[editor.hasFormat(tag) ? remove : add]();
      postCursor();
    },
    replaceHtml({ html }) {
      editor.setHTML(html).moveCursorToEnd();
      postChange();
    },
    replaceText({ text }) {
      editor.setHTML('').insertPlainText(text);
      postChange();
    },
    insertHtml: ({ html }) => editor.insertHTML(html),
    insertText: ({ text }) => editor.insertPlainText(text),
    insertLink({ url, label }) {
      const link = Object.assign(document.createElement('a'), { href: url, textContent: label });
      return label ? editor.insertHTML(link.outerHTML) : editor.makeLink(url);
    },
  };

  window.addEventListener('message', ({ data }) => {
    const command = JSON.parse(data);
    commands[command.name](command);
  });
  editor.addEventListener('input', postChange);
  editor.addEventListener('cursor', postCursor);
  editor.addEventListener('select', postCursor);
  root.addEventListener('blur', () => post({ type: 'cursor', offset: 0, formats: [] }));
  new ResizeObserver(() => post({ type: 'resize', height: root.offsetHeight })).observe(root);
  post({ type: 'ready' });
`;

export const EDITOR_PAGE = {
  html: `<!doctype html><html><head>
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:">
    <style>${THEMED_PAGE_CSS}${EDITOR_CSS}</style>
  </head><body>
    <div id="editor" role="textbox" aria-multiline="true" dir="auto"></div>
    <script>${editorLibrariesScript}</script>
    <script>${EDITOR_SCRIPT}</script>
  </body></html>`,
};
