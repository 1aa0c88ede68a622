export function attachMenuButton(button) {
  button.addEventListener('click', () => {
    button.setAttribute('aria-expanded', String(button.getAttribute('aria-expanded') !== 'true'));
  });
}

export function attachConfirmation(form) {
  const dialog = document.querySelector('[data-confirm-dialog]');
  let isConfirmed = false;

  form.addEventListener('submit', (event) => {
    if (isConfirmed) return;
    event.preventDefault();
    dialog.querySelector('h2').textContent = form.dataset.confirmQuestion;
    dialog.querySelector('p').textContent = form.dataset.confirmWarning;
    // Escape closes the dialog without changing returnValue.
    dialog.returnValue = '';
    dialog.onclose = () => {
      isConfirmed = dialog.returnValue === 'delete';
      if (isConfirmed) form.requestSubmit(event.submitter);
    };
    dialog.showModal();
  });
  form.inert = false;
}

export function attachPrintButton(button) {
  button.addEventListener('click', () => window.print());
  // afterprint also fires when printing is cancelled, so the editor is asked.
  window.addEventListener('afterprint', () => {
    document.querySelector('[data-after-print-dialog]')?.showModal();
  });
}
