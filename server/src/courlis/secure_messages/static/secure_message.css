.lock-badge {
  display: grid;
  place-items: center;
  align-self: center;
  width: 72px;
  height: 72px;
  border: 1px solid var(--primary-border);
  border-radius: 50%;
  background: var(--primary-fill);
  color: var(--primary);
  font-size: 30px;
}
.lock-badge-closed {
  border-color: var(--border-strong);
  background: var(--surface);
  color: var(--error);
}
.lock-label {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--primary);
}
:is(.lock-badge, .lock-label) svg {
  width: 1.1em;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.6;
  stroke-linecap: round;
}

#pin {
  background: var(--background);
  font: 28px var(--font-mono);
  letter-spacing: 12px;
  text-align: center;
}

#pin[aria-invalid='true'] {
  outline-color: var(--error);
}

.message-page {
  max-width: 680px;
}
.sender {
  color: var(--text);
  font-weight: 500;
}
.message-body {
  overflow-x: auto;
}
.message-body p + p {
  margin-top: 1em;
}
.message-body img {
  max-width: 100%;
}
.message-body blockquote {
  margin: 8px 0;
  padding-left: 12px;
  border-left: 2px solid var(--border-strong);
  color: var(--text-secondary);
}
.file {
  justify-content: space-between;
  padding-inline: 16px;
  text-align: start;
}
.file .label {
  flex: none;
  color: var(--primary);
}
