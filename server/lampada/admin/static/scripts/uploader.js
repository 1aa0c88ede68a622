import { reportChange, setUploading } from './content-form.js';
import { sendFile } from './upload-request.js';

/**
 * Uploads the files chosen or dropped inside `field`, one at a time so that they keep their
 * order, and calls `onUploaded` with each stored file. A refused file does not stop the others.
 */
export function attachUploader(field, onUploaded) {
  const uploader = field.querySelector('[data-uploader]');
  const input = uploader.querySelector('input');
  const progressLabel = uploader.querySelector('.upload-progress');
  const errorList = uploader.querySelector('.upload-errors');
  let queue = [];

  function showError(message) {
    const paragraph = document.createElement('p');
    paragraph.className = 'field-error';
    paragraph.textContent = message;
    errorList.append(paragraph);
  }

  function showProgress(index, sentBytes) {
    const file = queue[index];
    const fraction = file.size > 0 ? sentBytes / file.size : 0;
    const position = queue.length > 1 ? ` (${index + 1} of ${queue.length})` : '';
    const activity = fraction < 1 ? 'Uploading' : 'Preparing';
    progressLabel.querySelector('span').textContent = `${activity} “${file.name}”${position}`;
    progressLabel.querySelector('progress').value = (index + fraction) / queue.length;
  }

  async function uploadQueuedFile(index) {
    const file = queue[index];
    if (file.size > Number(uploader.dataset.maxBytes)) {
      showError(`“${file.name}” ${uploader.dataset.tooLargeMessage}`);
      return;
    }
    showProgress(index, 0);
    const { uploadedFile, errorMessage } = await sendFile(file, {
      url: uploader.dataset.uploader,
      csrfToken: input.form.elements.csrftoken.value,
      onProgress: (sentBytes) => showProgress(index, sentBytes),
    });
    if (errorMessage) {
      showError(errorMessage);
      return;
    }
    onUploaded(uploadedFile);
    reportChange(field);
  }

  async function enqueueFiles(files) {
    const isRunning = queue.length > 0;
    queue.push(...[...files].slice(0, input.multiple ? undefined : 1));
    if (isRunning) return;
    errorList.replaceChildren();
    progressLabel.hidden = false;
    setUploading(input.form, true);
    reportChange(field);
    for (let index = 0; index < queue.length; index += 1) await uploadQueuedFile(index);
    queue = [];
    progressLabel.hidden = true;
    setUploading(input.form, false);
  }

  function receiveTransfer(transfer) {
    if (transfer.files.length > 0) {
      enqueueFiles(transfer.files);
    } else if (/^\s*(https?:|www\.)/i.test(transfer.getData('text'))) {
      errorList.replaceChildren();
      showError(uploader.dataset.linkMessage);
    }
  }

  input.addEventListener('change', () => {
    enqueueFiles(input.files);
    // Otherwise choosing the same file again would fire no event.
    input.value = '';
  });
  uploader.addEventListener('dragover', (event) => event.preventDefault());
  uploader.addEventListener('drop', (event) => {
    event.preventDefault();
    receiveTransfer(event.dataTransfer);
  });
  document.addEventListener('paste', (event) => {
    if (event.target.closest('textarea, input:not([type="file"])')) return;
    receiveTransfer(event.clipboardData);
  });
}
