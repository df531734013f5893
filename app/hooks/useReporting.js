import { refetch } from "#/api/cache";
import { trustApi } from "#/api/trust";

export async function fileReport(report) {
  await trustApi.report(report);
  // This report may be the one that hides the item.
  refetch("ads", "services", "profiles", "topics", "replies", "moderation");
}
