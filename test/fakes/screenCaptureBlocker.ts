export function createFakeScreenCaptureBlocker() {
  let blockCount = 0;

  return {
    async blockCapture() {
      blockCount += 1;
    },
    async allowCapture() {
      blockCount -= 1;
    },
    isBlocking: () => blockCount > 0,
  };
}
