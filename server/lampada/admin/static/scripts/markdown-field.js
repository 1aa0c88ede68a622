import { attachLivePreview } from './live-preview.js';
import { attachUploader } from './uploader.js';

/** Unlike setRangeText, insertText keeps the browser's undo history. */
function replaceRange(textarea, start, end, text) {
  textarea.focus();
  textarea.setSelectionRange(start, end);
  document.execCommand('insertText', false, text);
}

function wrapSelection(textarea, marker) {
  const { selectionStart, selectionEnd } = textarea;
  const selectedText = textarea.value.slice(selectionStart, selectionEnd) || 'text';
  // Markdown ignores a marker that is next to a space or that spans paragraphs.
  const wrappedText = selectedText.replace(/\S(.*\S)?/g, (line) => marker + line + marker);
  replaceRange(textarea, selectionStart, selectionEnd, wrappedText);
}

function prefixSelectedLines(textarea, prefix) {
  const { value, selectionStart, selectionEnd } = textarea;
  const start = value.slice(0, selectionStart).lastIndexOf('\n') + 1;
  const lines = value.slice(start, selectionEnd).replace(/\n$/, '');
  replaceRange(textarea, start, start + lines.length, lines.replace(/^/gm, prefix));
}

function insertImage(textarea, url) {
  const { value, selectionEnd } = textarea;
  const lineBreakIndex = value.indexOf('\n', selectionEnd);
  const lineEnd = lineBreakIndex === -1 ? value.length : lineBreakIndex;
  const opening = '\n\n![';
  replaceRange(textarea, lineEnd, lineEnd, `${opening}](${url})\n`);
  textarea.setSelectionRange(lineEnd + opening.length, lineEnd + opening.length);
}

function showCaptions(preview) {
  for (const image of preview.querySelectorAll('img')) {
    const caption = document.createElement('small');
    caption.textContent = image.alt;
    image.alt = '';
    image.after(caption);
  }
}

export function attachMarkdownField(field) {
  const textarea = field.querySelector('textarea');
  const preview = field.querySelector('[data-preview]');

  field.querySelector('.toolbar').addEventListener('click', (event) => {
    const { wrapWith, linePrefix } = event.target.closest('button')?.dataset ?? {};
    if (wrapWith) wrapSelection(textarea, wrapWith);
    if (linePrefix) prefixSelectedLines(textarea, linePrefix);
  });

  attachUploader(field, (file) => insertImage(textarea, file.url));
  attachLivePreview(textarea.form, field.dataset.markdownField, (html) => {
    // The server's renderer escapes any HTML in the article.
    preview.innerHTML = html;
    showCaptions(preview);
  });
}
