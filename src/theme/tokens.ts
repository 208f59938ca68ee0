export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export type Spacing = keyof typeof spacing;

export const radii = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;

export const durationsMs = { fast: 120, normal: 200, slow: 320 } as const;

export const SCREEN_MARGIN = spacing.lg;
export const MIN_TOUCH_SIZE = 44;
