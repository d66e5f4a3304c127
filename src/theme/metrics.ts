export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const RADIUS = { field: 8, button: 12, card: 16, sheet: 24, round: 999 } as const;

export const ICON_SIZE = { small: 16, medium: 20, large: 24 } as const;

export const DURATION_MS = { short: 120, medium: 200, long: 320 } as const;

export const SCREEN_PADDING = SPACE.lg;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const SMALL_CONTROL_HEIGHT = 40;
export const SMALL_CONTROL_HIT_SLOP = (MIN_TOUCH_SIZE - SMALL_CONTROL_HEIGHT) / 2;
