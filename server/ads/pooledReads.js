import { listOf } from "#server/platform/http/shapes.js";

import { listAds } from "./reading.js";
import { adShape, marketSummaryShape } from "./shapes.js";
import { summariseMarket } from "./summary.js";

// What every visit to the market asks for. Any of several threads may run these: see `useReadPool`.

export const list = { read: listAds, shape: listOf(adShape) };

export const summary = {
  read: (context, _caller, filters) => summariseMarket(context, filters),
  shape: marketSummaryShape,
};
