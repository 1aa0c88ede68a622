import { reportChange } from './content-form.js';
import { attachUploader } from './uploader.js';

export function attachMediaField(field) {
  const nameInput = field.querySelector('input[type="hidden"]');
  const preview = field.querySelector('.media-preview');
  const media = field.querySelector('[data-media]');

  attachUploader(field, (file) => {
    nameInput.value = file.name;
    media.src = file.url;
    field.querySelector('[data-original-name]').textContent = file.originalName;
    preview.hidden = false;
    const titleInput = nameInput.form.querySelector('[name="title"]');
    if (titleInput?.value === '') {
      titleInput.value = file.originalName.replace(/\.[^.]*$/, '').replaceAll('_', ' ');
    }
  });

  field.querySelector('[data-remove-media]').addEventListener('click', () => {
    nameInput.value = '';
    preview.hidden = true;
    if (media instanceof HTMLMediaElement) media.pause();
    reportChange(field);
  });
}
