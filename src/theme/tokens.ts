export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 };
export const RADIUS = { small: 12, field: 14, button: 16, card: 20, sheet: 28, full: 999 };
export const SIZES = { touchTarget: 44, button: 52, field: 50 };
