import { attachLivePreview } from './live-preview.js';

export function attachFeastPreview(notice) {
  attachLivePreview(notice.closest('form'), notice.dataset.feastPreview, (text) => {
    notice.querySelector('output').textContent = text;
    notice.hidden = text === '';
  });
}
