export const MIN_FONT_SCALE = 0.8;
export const MAX_FONT_SCALE = 2;
export const FONT_SCALE_STEP = 0.1;

/** Rounds to the nearest step inside the supported range. */
export function normalizeFontScale(fontScale: number): number {
  const roundedScale = Math.round(fontScale * 10) / 10;
  return Math.min(MAX_FONT_SCALE, Math.max(MIN_FONT_SCALE, roundedScale));
}

export function formatFontScale(fontScale: number): string {
  return `${Math.round(fontScale * 100)}%`;
}
