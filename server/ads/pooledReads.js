import { listOf } from "#server/platform/http/shapes.js";

import { listAds } from "./reading.js";
import { listedAdShape, marketSummaryShape, suggestionsShape } from "./shapes.js";
import { suggestSearches } from "./suggestions.js";
import { summariseMarket } from "./summary.js";

// What every visit to the market asks for. Any of several threads may run these: see `useReadPool`.

export const list = { read: listAds, shape: listOf(listedAdShape) };

export const summary = { read: summariseMarket, shape: marketSummaryShape };

export const suggestions = { read: suggestSearches, shape: suggestionsShape };
