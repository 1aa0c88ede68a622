import { attachContentForm } from './content-form.js';
import { attachFeastPreview } from './feast-preview.js';
import { attachMarkdownField } from './markdown-field.js';
import { attachMediaField } from './media-field.js';
import { attachConfirmation, attachMenuButton, attachPrintButton } from './page.js';
import { attachPhotosField } from './photos-field.js';
import { attachRowsField } from './rows-field.js';

const attachersBySelector = {
  '[data-menu-button]': attachMenuButton,
  '[data-confirm-question]': attachConfirmation,
  '[data-print-button]': attachPrintButton,
  '[data-content-form]': attachContentForm,
  '[data-rows-field]': attachRowsField,
  '[data-media-field]': attachMediaField,
  '[data-photos-field]': attachPhotosField,
  '[data-markdown-field]': attachMarkdownField,
  '[data-feast-preview]': attachFeastPreview,
};

for (const [selector, attach] of Object.entries(attachersBySelector)) {
  document.querySelectorAll(selector).forEach((element) => attach(element));
}
