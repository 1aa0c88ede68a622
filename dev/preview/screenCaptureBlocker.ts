import type { ScreenCaptureBlocker } from '@/lib/services/screenCaptureBlocker';

/** A browser cannot block screen capture. */
export function createPreviewScreenCaptureBlocker(): ScreenCaptureBlocker {
  return { blockCapture: async () => {}, allowCapture: async () => {} };
}
