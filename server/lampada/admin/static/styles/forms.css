.form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 24px;
}
.page .form:not(:has(.markdown-field, .photo-grid)) {
  max-width: 760px;
}

.field {
  min-width: 0;
  padding: 0;
  border: 0;
}
.field > :is(label[for], legend) {
  display: block;
  margin-bottom: 6px;
  padding: 0;
  font-weight: 600;
}
.field-notes > p {
  margin: -4px 0 8px;
}
.field-error {
  color: var(--rubric);
  font-size: 0.9375rem;
}

:where(input:not([type='radio'], [type='checkbox']), select, textarea) {
  display: block;
  width: 100%;
  min-height: var(--target-size);
  padding: 9px 12px;
  border: 1px solid var(--outline);
  border-radius: var(--field-radius);
  background: var(--surface);
}
:is(input, select, textarea):focus-visible {
  outline-offset: -1px;
}
::placeholder {
  font-style: italic;
  color: var(--outline);
}
textarea {
  resize: vertical;
}
.field > select {
  max-width: 340px;
}
.short-input {
  width: 120px;
}

.has-error > :is(input, select, textarea),
.has-error :is(.drop-zone, .choice, .input-row input, textarea) {
  border-color: var(--rubric);
}
.has-error > :is(label[for], legend) {
  color: var(--rubric);
}

.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  padding: 8px 14px;
  border: 1px solid var(--divider);
  border-radius: var(--field-radius);
  cursor: pointer;
}
.choice + .choice {
  margin-top: 6px;
}
.choice:has(:checked) {
  border-color: var(--primary-outline);
  background: var(--primary-container);
}
.choice input {
  flex: none;
  width: 20px;
  height: 20px;
}

.input-rows {
  display: grid;
  justify-items: start;
  gap: 6px;
}
.input-row {
  display: flex;
  align-items: end;
  gap: 8px;
  width: 100%;
}
.input-row label {
  flex: 1;
  min-width: 0;
}

.form-footer {
  position: sticky;
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin: 0 -20px -20px;
  padding: 12px 20px;
  border-top: 1px solid var(--divider);
  border-radius: 0 0 var(--card-radius) var(--card-radius);
  background: var(--surface);
}
.form-footer .field-error {
  flex-basis: 100%;
}
.form-footer .field-error a {
  color: inherit;
  text-decoration: underline;
}

.markdown-field {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  gap: 20px;
}
.markdown-source {
  display: grid;
  gap: 8px;
}
.markdown-source .toolbar {
  border-radius: var(--field-radius);
  background: var(--surface-variant);
}
.markdown-preview {
  height: 0;
  min-height: 100%;
  overflow-y: auto;
  padding: 20px;
  border: 1px solid var(--divider);
  border-radius: var(--card-radius);
  background: var(--background);
}

.article {
  font: 1.0625rem/1.6 var(--serif);
}
.article > * {
  margin-top: 14px;
}
.article :is(ul, ol) {
  padding-left: 24px;
  list-style: revert;
}
/* A paragraph that starts with a year and a full stop is a list with a four-digit marker. */
.article ol {
  padding-left: 3em;
}
.article img {
  display: block;
  width: 100%;
  border-radius: var(--field-radius);
}
.article small {
  display: block;
  margin-top: 6px;
  color: var(--on-surface-variant);
  font: 0.875rem var(--sans-serif);
}
.article blockquote {
  padding-left: 14px;
  border-left: 3px solid var(--primary-outline);
}

@media (min-width: 601px) {
  /* Only the first row shows the column names; the others keep them for screen readers. */
  .input-row + .input-row .help {
    position: absolute;
    clip-path: inset(50%);
  }
}

@media (max-width: 1100px) {
  .markdown-field {
    grid-template-columns: minmax(0, 1fr);
  }
  .markdown-preview {
    height: auto;
    min-height: 0;
    max-height: 70vh;
  }
}

@media (max-width: 600px) {
  .form-footer {
    margin: 0 -16px -16px;
    padding: 12px 16px;
  }
  .markdown-source textarea {
    height: 50vh;
  }
  .input-row:has(label + label) {
    display: grid;
    grid-template-columns: 1fr auto;
    padding: 8px 0 12px 12px;
    border-radius: var(--field-radius);
    background: var(--surface-variant);
  }
  .input-row:has(label + label) label {
    grid-column: 1;
  }
  .input-row:has(label + label) button {
    grid-area: 1 / 2;
  }
}
