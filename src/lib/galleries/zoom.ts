export interface Size {
  width: number;
  height: number;
}

/** The largest size with the aspect ratio of `content` that fits in `viewport`. */
export function fitSize(content: Size, viewport: Size): Size {
  const scale = Math.min(viewport.width / content.width, viewport.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}

// The functions below handle one axis. Offsets are measured from the centre of the viewport.

/** Keeps the content's edges outside the viewport, and centres content that is smaller than it. */
export function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  'worklet';
  const limit = Math.max(0, (contentLength - viewportLength) / 2);
  return Math.min(limit, Math.max(-limit, offset));
}

/** The offset that keeps the content under `focalOffset` still when it grows by `scaleRatio`. */
export function getZoomedOffset(offset: number, focalOffset: number, scaleRatio: number): number {
  'worklet';
  return focalOffset - (focalOffset - offset) * scaleRatio;
}
