import { reportChange } from './content-form.js';

export function attachRowsField(field) {
  const template = field.querySelector('template');
  const addButton = field.querySelector('[data-add-row]');

  addButton.addEventListener('click', () => {
    const row = template.content.firstElementChild.cloneNode(true);
    template.before(row);
    row.querySelector('input').focus();
  });

  field.addEventListener('click', (event) => {
    if (!event.target.closest('[data-remove-row]')) return;
    event.target.closest('[data-row]').remove();
    addButton.focus();
    reportChange(field);
  });
}
