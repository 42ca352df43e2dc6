.picker-page {
  gap: 4px;
}
.host {
  display: flex;
  align-items: center;
  gap: 12px;
}
.host h1 {
  font-size: min(28px, 6.8vw);
}

.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
  color: var(--text-secondary);
  font-size: 13px;
}
.facts > :is(span, label) {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
}
.facts select {
  max-width: 190px;
  min-height: 44px;
  border: 0;
  background: var(--background);
  color: inherit;
  font: inherit;
  cursor: pointer;
  field-sizing: content;
}

.picker {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.picker[aria-busy='true'] #times {
  opacity: 0.5;
}

.month {
  padding: 0 8px 10px;
  outline: none;
}
.month-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.month h2 {
  color: var(--text);
  font-size: 15px;
  font-weight: 500;
}
.month-link {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  color: var(--text-disabled);
}
a.month-link {
  color: var(--text);
}
.days {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  gap: 4px;
  text-align: center;
}
.day {
  display: grid;
  place-items: center;
  min-height: 44px;
  border-radius: 8px;
  color: var(--text-tertiary);
  text-decoration: none;
}
a.day {
  background: var(--surface-overlay);
  color: var(--text);
}
a.day:hover {
  box-shadow: inset 0 0 0 1px var(--primary-border);
}
a.day[aria-current] {
  background: var(--primary);
  color: var(--background);
  font-weight: 500;
}

.notice {
  display: flex;
  gap: 8px;
  outline: none;
}
.notice .icon {
  margin-top: 2px;
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: 6px;
  padding: 0;
}
.slots {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
}
.slot {
  position: relative;
}
.slot input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
.slot span {
  display: grid;
  place-items: center;
  min-height: 44px;
  border: 1px solid var(--border-strong);
  border-radius: 8px;
  font-family: var(--font-mono);
}
.slot :hover + span {
  border-color: var(--primary-border);
}
.slot :checked + span {
  border-color: var(--primary-border);
  background: var(--primary-fill);
  color: var(--primary);
}
.slot :focus-visible + span {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

/* The submit button is then a child of the form's box, and sticks for its whole height. */
.details {
  display: contents;
}
.picker:has([name='start']:checked) #submit-button {
  position: sticky;
  bottom: max(12px, env(safe-area-inset-bottom));
  box-shadow: 0 12px 0 16px var(--background);
}
html {
  scroll-padding-bottom: 88px;
}
.consent {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  cursor: pointer;
}
.consent input {
  flex: none;
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}
.consent input:not(:checked) {
  appearance: none;
  border: 1px solid var(--text-tertiary);
  border-radius: 4px;
}

@media (width >= 960px) {
  .picker-page {
    gap: 16px;
    max-width: 1080px;
    padding: 88px 32px 0;
  }
  .picker {
    display: grid;
    grid-template-columns: 7fr 5fr 6fr;
    align-items: start;
    gap: 32px;
    padding-top: 32px;
    border-top: 1px solid var(--divider);
  }
  .details {
    display: flex;
    flex-direction: column;
    gap: 16px;
  }
}
