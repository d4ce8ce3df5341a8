export const SPACING = { gutter: 16, gap: 12, card: 16, section: 20 };
export const RADII = { control: 12, card: 16, pill: 20, sheet: 24, round: 999 };
export const TOUCH_TARGETS = { standard: 48, field: 54, gloved: 64 };
/** The largest factor by which the system's text size setting enlarges text, outdoor scaling included. */
export const MAX_TEXT_SCALE = 1.75;
