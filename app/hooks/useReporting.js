import { refetch } from "#/api/cache";
import { ALL_CONTENT, KEYS } from "#/api/keys";
import { trustApi } from "#/api/trust";

export async function fileReport(report) {
  await trustApi.report(report);
  // This report may be the one that hides the item.
  refetch(KEYS.moderation.all, ...ALL_CONTENT);
}
