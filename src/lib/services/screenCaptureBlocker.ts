/** Hides the app from screenshots, recordings and the app switcher. */
export interface ScreenCaptureBlocker {
  blockCapture(): Promise<void>;
  /** Capture resumes once every `blockCapture` call has a matching `allowCapture` call. */
  allowCapture(): Promise<void>;
}
