const DOUBLE_SUBMIT_INTERVAL_MS = 5000;

export function attachContentForm(form) {
  let isUnsaved = 'isUnsaved' in form.dataset;
  let lastSubmitTime = -Infinity;

  function updateConditionalFields() {
    for (const field of form.querySelectorAll('[data-shown-when-name]')) {
      const { shownWhenName, shownWhenValue } = field.dataset;
      field.hidden = form.elements[shownWhenName].value !== shownWhenValue;
    }
  }

  form.addEventListener('input', () => {
    isUnsaved = true;
    updateConditionalFields();
  });
  form.addEventListener('submit', (event) => {
    // The second submission of a double click would add the item twice.
    if (event.timeStamp - lastSubmitTime < DOUBLE_SUBMIT_INTERVAL_MS) event.preventDefault();
    else lastSubmitTime = event.timeStamp;
    isUnsaved = false;
  });
  window.addEventListener('beforeunload', (event) => {
    if (isUnsaved) event.preventDefault();
  });

  updateConditionalFields();
  form.querySelector('.has-error')?.scrollIntoView({ block: 'center' });
}

/** Tells the form that a script, rather than typing, changed a value inside `element`. */
export function reportChange(element) {
  element.dispatchEvent(new Event('input', { bubbles: true }));
}

export function setUploading(form, isUploading) {
  for (const button of form.querySelectorAll('[data-save-button]')) button.disabled = isUploading;
  form.querySelector('[data-upload-hint]').hidden = !isUploading;
}
