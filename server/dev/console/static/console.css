.console {
  max-width: 760px;
}
.console .button {
  min-height: 36px;
  padding: 4px 12px;
  font-size: 13px;
}
.console [aria-current] {
  border-color: var(--primary-border);
  background: var(--primary-fill);
  color: var(--primary);
}
.console pre {
  font: inherit;
  white-space: pre-wrap;
}
.console code {
  color: var(--primary);
  font-family: var(--font-mono);
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
