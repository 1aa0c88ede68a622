const KILOBYTE = 1000;

/**
 * "434 KB", "6.0 MB" or "1.2 GB", in the decimal units that the phone's own settings use. The space
 * is non-breaking.
 */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.round(sizeBytes / KILOBYTE);
  if (kilobytes < KILOBYTE) {
    return `${kilobytes}\u00A0KB`;
  }
  const megabytes = kilobytes / KILOBYTE;
  return megabytes < KILOBYTE
    ? `${megabytes.toFixed(1)}\u00A0MB`
    : `${(megabytes / KILOBYTE).toFixed(1)}\u00A0GB`;
}
