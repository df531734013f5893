// The geometry of a line chart, in a box of CHART_SIZE by CHART_SIZE that is stretched to fit.

export const CHART_SIZE = 1000;

/** Room for a dot on the edge, in the chart's own units. */
export const CHART_MARGIN = { x: 20, y: 60 };

const { x: sideways, y: upwards } = CHART_MARGIN;
export const CHART_VIEW_BOX = `${-sideways} ${-upwards} ${CHART_SIZE + 2 * sideways} ${CHART_SIZE + 2 * upwards}`;

const STEPS = [1, 2, 5, 10];

/** Three to five round values, from at most `min` to at least `max`. */
function ticksBetween(min, max, smallestStep) {
  // A price that barely moves should look so.
  const rough = Math.max((max - min) / 3, max / 20, smallestStep);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * STEPS.find((each) => each * power >= rough);
  const first = Math.max(0, Math.floor(min / step) - (min === max ? 1 : 0));
  const count = Math.max(3, Math.ceil(max / step) - first + 1);
  return Array.from({ length: count }, (_, index) => Number(((first + index) * step).toPrecision(12)));
}

/** The unbroken runs of a list, as `{ start, items }`. Null items are its gaps. */
function runsOf(list) {
  const runs = [];
  list.forEach((item, index) => {
    if (!item) return;
    if (!list[index - 1]) runs.push({ start: index, items: [] });
    runs.at(-1).items.push(item);
  });
  return runs;
}

/**
 * `points`, of which one at least must be there, are evenly spaced. Each is `{ value, low, high }` or null for a gap; `low` and `high` are
 * optional, and none is negative. Returns the axis's `ticks` from the top down, and the SVG paths of the
 * `grid`, the `line`, the `band` around it, and the `dots` of the last point and of those between gaps.
 */
export function drawChart(points, { smallestStep = 1 } = {}) {
  const values = points.flatMap((point) =>
    point ? [point.low ?? point.value, point.high ?? point.value] : [],
  );
  const ticks = ticksBetween(Math.min(...values), Math.max(...values), smallestStep);
  const x = (index) => Math.round((CHART_SIZE * index) / Math.max(1, points.length - 1));
  const y = (value) => Math.round((CHART_SIZE * (ticks.at(-1) - value)) / (ticks.at(-1) - ticks[0]));
  const along = ({ start, items }, key) =>
    items.map((item, index) => `${x(start + index)} ${y(item[key] ?? item.value)}`);

  const runs = runsOf(points);
  const dotted = runs.filter((run) => run.items.length === 1 || run === runs.at(-1));
  return {
    ticks: [...ticks].reverse(),
    grid: ticks.map((tick) => `M0 ${y(tick)}H${CHART_SIZE}`).join(""),
    line: runs.map((run) => `M${along(run, "value").join("L")}`).join(""),
    band: runs
      .map((run) => `M${[...along(run, "high"), ...along(run, "low").reverse()].join("L")}Z`)
      .join(""),
    dots: dotted.map((run) => `M${along(run, "value").at(-1)}h0.1`).join(""),
  };
}
