export const GUTTER = 16;
export const GAP = 12;

export const RADIUS = { card: 14, field: 16, chip: 20, sheet: 24, header: 40, round: 999 };

export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 52;

/** From this width the tabs are a side rail, details split in two and sheets are dialogs. */
export const WIDE_FROM = 900;
export const RAIL_WIDTH = 232;

/** Below this width, divided by the scale of text, what stands side by side is stacked. */
export const CRAMPED_BELOW = 300;

/** How wide a screen's content may grow. */
export const MAX_WIDTH = { form: 560, reading: 760, wide: 1280 };

/** Each size of text, as `[font size, line height, weight]`. */
export const TYPE_SCALE = {
  caption: [13, 18, "regular"],
  small: [14, 20, "regular"],
  body: [16, 22, "regular"],
  heading: [18, 24, "bold"],
  headline: [22, 28, "bold"],
  title: [26, 32, "bold"],
  price: [30, 38, "bold"],
};
