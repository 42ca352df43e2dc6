@font-face {
  font-family: 'DM Sans';
  src: url('fonts/DMSans-Regular.woff2');
  font-display: swap;
}
@font-face {
  font-family: 'DM Sans';
  font-weight: 500;
  src: url('fonts/DMSans-Medium.woff2');
  font-display: swap;
}
@font-face {
  font-family: 'DM Mono';
  src: url('fonts/DMMono-Regular.woff2');
  font-display: swap;
}
@font-face {
  font-family: Fraunces;
  font-weight: 300;
  src: url('fonts/Fraunces-Light.woff2');
  font-display: swap;
}
@font-face {
  font-family: 'Josefin Sans';
  font-weight: 200;
  src: url('fonts/JosefinSans-ExtraLight.woff2');
  font-display: swap;
}

:root {
  color-scheme: dark;
  --background: #0b0e11;
  --surface: #111518;
  --surface-raised: #171b1f;
  --surface-overlay: #1e2227;
  --divider: rgb(255 255 255 / 6%);
  --border: rgb(255 255 255 / 9%);
  --border-strong: rgb(255 255 255 / 15%);
  --text: #eef1f4;
  --text-body: #cdd4db;
  --text-secondary: #a8b4c0;
  --text-tertiary: #8593a4;
  --text-disabled: #5e6b7c;
  --primary: #6ecfa3;
  --primary-fill: rgb(110 207 163 / 10%);
  --primary-border: rgb(110 207 163 / 35%);
  --warning: #eddd52;
  --error: #e8657a;
  --font-mono: 'DM Mono', ui-monospace, monospace;
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text-body);
  font:
    15px/1.5 'DM Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  color: var(--text);
  font:
    300 28px/1.2 Fraunces,
    Georgia,
    serif;
}
a {
  color: var(--primary);
}

.page {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  width: 100%;
  max-width: 480px;
  margin: 0 auto;
  padding: 32px 16px 0;
}
.page-centered {
  justify-content: center;
  text-align: center;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.label {
  color: var(--text-tertiary);
  font: 11px/1.5 var(--font-mono);
  letter-spacing: 1.1px;
  text-transform: uppercase;
}
.caption {
  color: var(--text-tertiary);
  font-size: 13px;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  text-align: start;
}
.field :is(input, textarea, select) {
  width: 100%;
  min-height: 48px;
  padding: 12px 16px;
  border: 1px solid var(--border-strong);
  border-radius: 8px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-size: 16px;
}
.field :focus-visible {
  outline-offset: -1px;
}
.field textarea {
  resize: none;
  field-sizing: content;
  min-height: 76px;
}
.field ::file-selector-button {
  margin-inline-end: 12px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--primary);
  font: inherit;
  font-weight: 500;
}
.field [aria-invalid='true'] {
  border-color: var(--error);
}
.field-error {
  color: var(--error);
  font-size: 13px;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 20px;
  border: 1px solid var(--border-strong);
  border-radius: 8px;
  background: none;
  color: var(--text);
  font: inherit;
  font-weight: 500;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  filter: brightness(1.1);
}
.button:disabled {
  opacity: 0.4;
  cursor: default;
}
.button-primary {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--background);
}

.notice {
  padding: 10px 12px;
  border-radius: 8px;
  background: rgb(237 221 82 / 8%);
  color: var(--warning);
  font-size: 14px;
}
.notice-success {
  background: var(--primary-fill);
  color: var(--primary);
}
.notice-error {
  background: rgb(232 101 122 / 10%);
  color: var(--error);
}

.wordmark {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 24px;
  color: var(--text);
  font:
    200 14px/1 'Josefin Sans',
    sans-serif;
  letter-spacing: 4px;
  text-transform: uppercase;
}
