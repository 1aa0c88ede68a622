/** The disk cache that image views fill. The system may evict an entry at any time. */
export interface ImageCache {
  /** Called while offline: resolves to true when an image view can still load `uri`. */
  hasImage(uri: string): Promise<boolean>;
  getSizeBytes(): Promise<number>;
}
