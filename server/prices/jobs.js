import { pruneHistory, recordPrices } from "./history.js";

export default async function priceJobs(app) {
  // While no server ran, ads may have expired or been read with a new catalogue.
  let isWhole = true;
  app.jobs.add("record-prices", "*/10 * * * * *", async (context) => {
    await recordPrices(context, { isWhole });
    isWhole = false;
  });
  app.jobs.add("prune-prices", "47 3 * * *", pruneHistory, { isIrreversible: true });
}
