.icon {
  flex: none;
  width: 16px;
  height: 16px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.6;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 52px;
  height: 52px;
  border-radius: 50%;
  background: var(--surface-overlay);
  color: var(--text-secondary);
  font-size: 17px;
  font-weight: 500;
}
.status-icon {
  align-self: center;
  width: 72px;
  height: 72px;
  border: 1px solid var(--border);
}
.status-icon .icon {
  width: 30px;
  height: 30px;
}
.status-icon.confirmed {
  border-color: var(--primary-border);
  background: var(--primary-fill);
  color: var(--primary);
}

.summary {
  color: var(--text);
  text-align: start;
}
.summary li {
  display: flex;
  gap: 12px;
}
.summary .icon {
  margin-top: 3px;
  color: var(--text-tertiary);
}
.event-time::first-letter {
  text-transform: uppercase;
}
.cancelled {
  color: var(--text-tertiary);
  text-decoration: line-through;
}

.actions {
  display: flex;
  gap: 12px;
}
.actions .button {
  flex: 1;
}
.button-destructive {
  border-color: transparent;
  background: color-mix(in srgb, var(--error) 10%, transparent);
  color: var(--error);
}
