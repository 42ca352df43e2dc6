/** The HTML page that displays one message in a WebView. */

import { colors, spacing } from '@courlis/ui';
import { PixelRatio, Platform } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import type { BodyPresentation, InlineImage } from '../../data/api/generated';
import { THEMED_PAGE_CSS } from './pageStyles';

const pageEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('height'), height: z.number().nonnegative() }),
  z.object({ type: z.literal('link'), url: z.string().regex(/^(https?|mailto|tel):/) }),
]);

type PageEvent = z.infer<typeof pageEventSchema>;

export function parsePageEvent(data: string): PageEvent | undefined {
  return pageEventSchema.safeParse(JSON.parse(data)).data;
}

/** Scales content that is wider than the view, and reports the height and the taps on links. */
const PAGE_SCRIPT = `
  const frame = document.getElementById('frame');
  const content = document.getElementById('content');
  const postEvent = (event) => window.ReactNativeWebView.postMessage(JSON.stringify(event));

  function fitContent() {
    if (frame.clientWidth === 0) return;
    const scale = Math.min(1, frame.clientWidth / content.scrollWidth);
    const height = Math.ceil(content.offsetHeight * scale);
    content.style.transform = 'scale(' + scale + ')';
    frame.style.height = height + 'px';
    postEvent({ type: 'height', height });
  }
  new ResizeObserver(fitContent).observe(content);
  window.addEventListener('resize', fitContent);
  fitContent();

  document.addEventListener('click', (event) => {
    const link = event.target.closest('a[href]');
    if (!link) return;
    event.preventDefault();
    postEvent({ type: 'link', url: link.href });
  });
`;

const LAYOUT_CSS = `
  body { margin: 0 !important; padding: 0 !important; min-width: 0 !important; width: auto !important; }
  #frame { overflow: hidden; }
  #content { display: flow-root; min-width: min-content; transform-origin: 0 0; }
  #content > :first-child { margin-top: 0; }
  #content > :last-child { margin-bottom: 0; }
  img { max-width: 100%; height: auto; }
  pre { white-space: pre-wrap; }
  td, th { overflow-wrap: break-word; }
  a { overflow-wrap: anywhere; }
`;

/** Plain mail often names a dark text colour, which would be unreadable on the theme. */
const PLAIN_MAIL_CSS = `
  ${THEMED_PAGE_CSS}
  #content * { background: none !important; }
  #content :not(pre, code) { font-family: inherit !important; }
  #content :not(a) { color: inherit !important; }
  #content a { color: ${colors.primary} !important; }
  #content blockquote { color: ${colors.textSecondary} !important; border-color: ${colors.borderStrong} !important; }
  p { margin: ${spacing.sm}px 0; }
  p.MsoNormal { margin: 0; }
`;

const DESIGNED_MAIL_CSS = `
  html { -webkit-text-size-adjust: 100%; background: ${colors.surfaceDocument}; font-family: sans-serif; }
`;

/** Android's WebView follows the system's text size by itself. */
function buildTextSizeCss(): string {
  const scale = Platform.OS === 'ios' ? PixelRatio.getFontScale() : 1;
  return `html { -webkit-text-size-adjust: ${scale * 100}%; }`;
}

interface MessagePageOptions {
  /** Sanitised by the server. */
  html: string;
  presentation: Pick<BodyPresentation, 'isDesigned' | 'styleSheet'>;
  inlineImages?: InlineImage[];
  allowsRemoteImages: boolean;
}

/** The page's policy runs only its own script, and loads nothing but the allowed images. */
export function buildMessagePage({
  html,
  presentation,
  inlineImages = [],
  allowsRemoteImages,
}: MessagePageOptions): string {
  const nonce = generateUuid();
  const imageSources = allowsRemoteImages ? 'data: https: http:' : 'data:';
  const policy = `default-src 'none'; script-src 'nonce-${nonce}'; style-src 'unsafe-inline'; font-src data:; img-src ${imageSources}; base-uri 'none'; form-action 'none'`;
  const css = presentation.isDesigned
    ? DESIGNED_MAIL_CSS + presentation.styleSheet
    : PLAIN_MAIL_CSS + buildTextSizeCss();
  const content = inlineImages.reduce(
    (result, { source, dataUrl }) => result.replaceAll(`src="${source}"`, `src="${dataUrl}"`),
    html,
  );
  return `<!doctype html><html><head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="${policy}">
    <meta http-equiv="x-dns-prefetch-control" content="off">
    <meta name="referrer" content="no-referrer">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <style>${LAYOUT_CSS}${css}</style>
    </head><body><div id="frame"><div id="content" dir="auto">${content}</div></div>
    <script nonce="${nonce}">${PAGE_SCRIPT}</script></body></html>`;
}
