export const GUTTER = 16;
export const GAP = 12;

export const RADIUS = { card: 14, field: 16, chip: 20, sheet: 24, header: 40, round: 999 };

export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 52;

/** From this width the tabs are a side rail, details split in two and sheets are dialogs. */
export const WIDE_FROM = 900;
export const RAIL_WIDTH = 232;

/** How wide a screen's content may grow. */
export const MAX_WIDTH = { form: 560, reading: 760, wide: 1280 };
