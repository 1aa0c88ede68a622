export const spacing = { xs: 4, sm: 8, md: 12, card: 14, lg: 16, xl: 24 } as const;

export const radii = { icon: 10, field: 12, card: 14, hero: 18, sheet: 22, pill: 999 } as const;

export const shadows = {
  card: '0 1px 2px rgba(28, 25, 23, 0.05)',
  floating: '0 4px 14px rgba(28, 25, 23, 0.16)',
} as const;

export const MIN_TOUCH_SIZE = 48;

/** Content stays centred at this width on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 720;
