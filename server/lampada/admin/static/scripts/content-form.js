import { checkCanSave } from './save-check.js';

const DOUBLE_SUBMIT_INTERVAL_MS = 5000;

export function attachContentForm(form) {
  let isUnsaved = 'isUnsaved' in form.dataset;
  let isChecked = false;
  let lastSubmitTime = -Infinity;

  function updateConditionalFields() {
    for (const field of form.querySelectorAll('[data-shown-when-name]')) {
      const { shownWhenName, shownWhenValue } = field.dataset;
      field.hidden = form.elements[shownWhenName].value !== shownWhenValue;
    }
  }

  async function checkAndSubmit(submitter) {
    const { csrfToken, errorName } = await checkCanSave(form);
    for (const message of form.querySelectorAll('[data-save-error]')) {
      message.hidden = message.dataset.saveError !== errorName;
    }
    if (errorName) {
      lastSubmitTime = -Infinity;
      return;
    }
    form.elements.csrftoken.value = csrfToken;
    isUnsaved = false;
    isChecked = true;
    form.requestSubmit(submitter);
    isChecked = false;
  }

  form.addEventListener('input', () => {
    isUnsaved = true;
    updateConditionalFields();
  });
  form.addEventListener('submit', (event) => {
    if (isChecked) return;
    event.preventDefault();
    // The second submission of a double click would add the item twice.
    if (event.timeStamp - lastSubmitTime < DOUBLE_SUBMIT_INTERVAL_MS) return;
    lastSubmitTime = event.timeStamp;
    checkAndSubmit(event.submitter);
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
