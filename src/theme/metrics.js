export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { badge: 10, input: 14, button: 16, card: 20, sheet: 28, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
