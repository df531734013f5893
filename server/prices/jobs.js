import { pruneHistory, recordPrices } from "./history.js";

export default async function priceJobs(app) {
  app.jobs.add("record-prices", "*/10 * * * *", recordPrices);
  app.jobs.add("prune-prices", "47 3 * * *", pruneHistory, { isIrreversible: true });
}
