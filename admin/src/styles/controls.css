button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
}

:is(button, select):enabled,
summary,
.tick,
.chip input,
.file input {
  cursor: pointer;
}

:is(a, button:enabled, .chip, .file):active {
  opacity: 0.7;
}

button:disabled {
  opacity: 0.45;
}

:focus-visible,
:is(.chip, .file):has(:focus-visible) {
  outline: 2px solid var(--accent-text);
  outline-offset: 1px;
}

input,
select,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 8px 12px;
  border: 1px solid var(--field-border);
  border-radius: 12px;
  background: var(--field);
  text-overflow: ellipsis;
}

textarea {
  resize: vertical;
}

::placeholder {
  color: var(--muted);
  font-style: italic;
}

:is(input, select):disabled,
input[readonly] {
  border-color: transparent;
  background: var(--tint);
  opacity: 1;
}

[aria-invalid='true'] {
  box-shadow: 0 0 0 1px var(--bad);
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
}

.field > :is(label, legend) {
  padding: 0;
  color: var(--heading);
  font-size: 0.9375rem;
  font-weight: 700;
}

.field > legend {
  margin-bottom: 4px;
}

.tick {
  display: flex;
  flex: 1 1 auto;
  align-items: center;
  gap: 12px;
  min-height: 44px;
}

.tick input {
  flex: none;
  width: 24px;
  min-height: 24px;
  accent-color: var(--chosen);
}

.button,
.link,
.chip,
.icon-button,
:is(.tabs, .pills) a {
  position: relative;
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: 44px;
  min-height: 44px;
  font-size: 0.9375rem;
  font-weight: 700;
  text-align: center;
}

.button {
  padding: 6px 14px;
  border: 1px solid var(--field-border);
  border-radius: 12px;
  background: var(--card);
  color: var(--heading);
}

.button.primary {
  border-color: var(--gold);
  background: var(--gold);
  color: var(--night);
}

.button.danger {
  border-color: var(--bad);
  color: var(--bad);
}

.link {
  color: var(--accent-text);
  font-size: 0.875rem;
}

.icon-button {
  border-radius: 12px;
  color: var(--muted);
  font-size: 1.125rem;
  font-weight: 400;
}

.chip,
.pills a {
  padding: 0 6px;
  border: 1px solid var(--field-border);
  border-radius: 22px;
  background: var(--card);
  color: var(--heading);
  font-size: 0.8125rem;
}

/* The real control lies unseen over its label, so that it keeps its keyboard and screen reader behaviour. */
:is(.chip, .file) input {
  position: absolute;
  inset: 0;
  height: 100%;
  opacity: 0;
}

.tabs,
.pills {
  display: flex;
  flex-wrap: wrap;
  max-width: 560px;
}

.tabs {
  border-radius: 22px;
  background: var(--tint);
}

.tabs a {
  flex: 1 1 auto;
  padding: 0 6px;
  border-radius: 22px;
  font-size: 0.875rem;
}

.pills {
  gap: 6px;
}

.pills a {
  flex: 1 1 auto;
  max-width: 150px;
  border-color: var(--border);
}

:is(.tabs, .pills) b {
  min-width: 20px;
  padding: 1px 6px;
  border-radius: 10px;
  background: var(--tint);
  color: var(--heading);
  font-size: 0.75rem;
}

.tabs a:not([aria-current='page']) b {
  background: var(--gold);
  color: var(--night);
}

.tabs a[aria-current='page'],
.chip[aria-pressed='true'],
.chip:has(:checked) {
  border-color: var(--chosen);
  background: var(--chosen);
  color: var(--on-chosen);
}

.pills a[aria-current='page'] {
  border-color: var(--chosen);
  box-shadow: inset 0 0 0 1px var(--chosen);
}

.pills a[aria-current='page'] b {
  background: var(--chosen);
  color: var(--on-chosen);
}

@media (hover: hover) {
  :is(.button, .chip, .pills a):not(:disabled):hover,
  a.card:hover {
    border-color: var(--accent-text);
  }

  .icon-button:hover {
    background: var(--tint);
  }
}
