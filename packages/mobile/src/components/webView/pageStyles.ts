import { colors, fonts, typography } from '@courlis/ui';
import { regularFontBase64 } from './generated/font';

/** Text styles for a page in a WebView, which cannot use the fonts linked into the app. */
export const THEMED_PAGE_CSS = `
  @font-face { font-family: '${fonts.regular}'; src: url(data:font/woff2;base64,${regularFontBase64}); }
  html { -webkit-text-size-adjust: 100%; }
  body {
    margin: 0;
    color: ${colors.textBody};
    font: ${typography.body.fontSize}px/1.55 '${fonts.regular}', sans-serif;
    overflow-wrap: anywhere;
  }
  a { color: ${colors.primary}; }
  blockquote { margin: 8px 0; padding-left: 12px; border-left: 2px solid ${colors.borderStrong}; color: ${colors.textSecondary}; }
`;
