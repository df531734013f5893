import compileSerialiser from "fast-json-stringify";

import * as market from "#server/ads/pooledReads.js";
import { adDetailShape, adShape } from "#server/ads/shapes.js";
import { arrayOf, integer, listOf, record } from "#server/platform/http/shapes.js";
import { siteShape } from "#server/platform/site.js";
import { productPriceShape } from "#server/prices/shapes.js";
import { serviceDetailShape, serviceShape } from "#server/services/shapes.js";

// The responses that a page may carry, in the API's own shapes. app/api/seeding.js caches each by its name.
const SHAPE = record({
  site: siteShape,
  ad: adDetailShape,
  seller: record({ adCount: integer, followerCount: integer }),
  sellerAds: arrayOf(adShape),
  ads: market.list.shape,
  summary: market.summary.shape,
  price: productPriceShape,
  service: serviceDetailShape,
  services: listOf(serviceShape),
});

let serialise;

export const serialiseData = (data) => (serialise ??= compileSerialiser(SHAPE))(data);
