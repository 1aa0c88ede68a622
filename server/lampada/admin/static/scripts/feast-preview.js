import { attachLivePreview } from './live-preview.js';

export function attachFeastPreview(output) {
  attachLivePreview(output.form, output.dataset.feastPreview, (text) => {
    output.textContent = text;
  });
}
