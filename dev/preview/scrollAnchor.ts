/**
 * Completes `maintainVisibleContentPosition` for the reader: a browser keeps the visible text still
 * when rows are prepended, except at scroll offset 0.
 */
export function anchorReaderAtOffsetZero(): void {
  new MutationObserver((mutations) => {
    for (const { target } of mutations) {
      if (target instanceof HTMLElement && target.dataset.testid === 'earlier-paragraphs') {
        const list = target.closest('[data-testid="prayer-text"]');
        if (list?.scrollTop === 0) list.scrollTop = target.offsetHeight;
      }
    }
  }).observe(document, { childList: true, subtree: true });
}
