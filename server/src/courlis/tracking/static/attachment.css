.file-icon {
  align-self: center;
  width: 88px;
  padding: 24px;
  border: 1px solid var(--primary-border);
  border-radius: 50%;
  background: var(--primary-fill);
  fill: none;
  stroke: var(--primary);
  stroke-width: 1.2;
  stroke-linecap: round;
  stroke-linejoin: round;
  overflow: visible;
}
.file-preview {
  align-self: center;
  max-width: 100%;
  max-height: 45dvh;
  border-radius: 12px;
}
