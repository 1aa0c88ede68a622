.card {
  padding: 20px;
  border: 1px solid var(--divider);
  border-radius: var(--card-radius);
  background: var(--surface);
  box-shadow: 0 1px 2px rgb(48 42 38 / 5%);
}

.icon-square {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 10px;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 1.125rem;
}

.button,
.text-button,
.icon-button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--target-size);
  border-radius: 999px;
  font-weight: 600;
}
.button {
  padding: 0 20px;
  border: 1px solid var(--outline);
  background: var(--surface);
  color: var(--on-surface);
}
.button-primary {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}
.button-danger {
  border-color: var(--rubric);
  background: var(--rubric);
  color: var(--on-primary);
}
.button:hover:not(:disabled) {
  filter: brightness(0.94);
}
.text-button {
  gap: 4px;
  padding: 0 10px;
  color: var(--primary);
  font-size: 0.9375rem;
}
.icon-button {
  width: var(--target-size);
  color: var(--on-surface-variant);
}
:is(.text-button, .icon-button):hover:not(:disabled) {
  background: var(--surface-variant);
}

.button-row,
.inline-form {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.toolbar {
  display: flex;
  flex-wrap: wrap;
}

.notice {
  display: flex;
  align-items: baseline;
  gap: 12px;
  padding: 14px 16px;
  border-radius: var(--card-radius);
}
.notice-body {
  display: grid;
  justify-items: start;
  gap: 8px;
}
.notice-success,
.badge-success {
  --tone: var(--success);
  background: var(--success-container);
}
.notice-warning,
.badge-warning {
  --tone: var(--primary);
  background: var(--primary-container);
}
.notice-error,
.badge-error {
  --tone: var(--rubric);
  background: var(--rubric-container);
}
.notice > i,
.badge {
  color: var(--tone);
}

.badges {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.badge {
  padding: 3px 10px;
  border-radius: 999px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 16px;
  padding: 48px 20px;
  border: 1.5px dashed var(--primary-outline);
  border-radius: var(--card-radius);
  text-align: center;
}

.stat-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(260px, 1fr));
  gap: 12px;
}
.stat {
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-items: center;
  gap: 16px;
  color: var(--on-surface-variant);
}
.stat strong {
  display: block;
  color: var(--on-surface);
  font: 600 1.5rem/1.25 var(--serif);
}
.stat:hover {
  border-color: var(--primary);
}

.list {
  overflow: hidden;
  padding: 0;
}
.list-row {
  display: flex;
  align-items: center;
}
.list-row + .list-row {
  border-top: 1px solid var(--divider);
}
.list-row:hover {
  background: var(--background);
}
.list-row:target {
  background: var(--primary-container);
}
.list-link {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 14px;
  padding: 10px 16px;
  outline-offset: -2px;
}
.list-text {
  display: grid;
  flex: 1;
  color: var(--on-surface);
}
.list-title {
  font: 600 1.0625rem/1.35 var(--serif);
}
.list-thumbnail {
  flex: none;
  width: 84px;
  height: 60px;
  border-radius: 10px;
  object-fit: cover;
}
.list-edit {
  flex: none;
  font-size: 0.9375rem;
  font-weight: 600;
}
.list-actions {
  display: flex;
  padding-right: 8px;
}

.dialog {
  width: min(420px, 100vw - 32px);
  margin: auto;
  padding: 24px;
  border: 0;
  border-radius: 22px;
  color: inherit;
}
.dialog::backdrop {
  background: rgb(28 25 23 / 50%);
}
.dialog .muted {
  margin: 8px 0 20px;
}
.dialog .button-row {
  justify-content: end;
}

.cross,
.ornament {
  display: block;
  flex: none;
}
.cross {
  width: 2em;
  height: 2em;
}
.ornament {
  width: 170px;
  height: 20px;
}

@media screen and (max-width: 600px) {
  .card:not(.list) {
    padding: 16px;
  }
  .list-row:has(.list-actions > :nth-child(2)) {
    flex-direction: column;
    align-items: stretch;
  }
  .list-row:has(.list-actions > :nth-child(2)) .list-link {
    padding-bottom: 0;
  }
  .list-actions {
    justify-content: end;
  }
  .list-edit {
    display: none;
  }
}
