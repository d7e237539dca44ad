/** A 4-point scale. Screens and cards pad by `lg`; cards are `md` apart. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { field: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const TOUCH_TARGET_SIZE = 48;

/** Excludes the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 64;
/** The height by which the "+" rises above the tab bar. */
export const TAB_BAR_OVERHANG = 24;
