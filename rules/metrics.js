export const GUTTER = 16;
export const GAP = 12;

export const RADIUS = { card: 14, field: 16, chip: 20, sheet: 24, header: 40, round: 999 };

export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 52;

/** From this width the tabs are a side rail, details split in two and sheets are dialogs. */
export const WIDE_FROM = 900;
export const RAIL_WIDTH = 232;

/** A screen is cramped below this width: a `fixed` part for margins and icons, and one that grows with `text`. */
export const CRAMPED_BELOW = { fixed: 100, text: 200 };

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

/** On a cramped screen the largest sizes step down, so that a word still fits its line. */
export const CRAMPED_TYPE_SCALE = {
  ...TYPE_SCALE,
  headline: [18, 24, "bold"],
  title: [20, 26, "bold"],
  price: [22, 28, "bold"],
};

/** The least width of one of an ad's facts. Half a phone's line would break a name such as Kahramanmaraş. */
export const factWidth = (text) => Math.max(140, ...text.split(" ").map((word) => 42 + 9 * word.length));
