import type { ReactElement, Ref } from 'react';

export interface PhotoPagerHandle {
  /** `index` must be next to the current page. `onPageChange` reports the result. */
  showPage(index: number): void;
}

/** A horizontal pager that fills its parent and renders only the current page and its neighbours. */
export interface PhotoPagerProps {
  ref?: Ref<PhotoPagerHandle>;
  /** Must not change while the pager is mounted. */
  pageCount: number;
  initialIndex: number;
  isSwipeEnabled: boolean;
  renderPage: (index: number) => ReactElement | undefined;
  onPageChange: (index: number) => void;
}
