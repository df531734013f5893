import ApplicationCard from "#/components/moderation/ApplicationCard";
import BadgeHolderCard from "#/components/moderation/BadgeHolderCard";
import DeletionRequestCard from "#/components/moderation/DeletionRequestCard";
import LogEntryCard from "#/components/moderation/LogEntryCard";
import ReportedItemCard from "#/components/moderation/ReportedItemCard";
import { HidingCard, SuspensionCard } from "#/components/moderation/SanctionCards";

/** Each list by its name in the API, with the segment that it is under and its name in the web address. */
// prettier-ignore
export const LISTS = [
  { name: "verificationRequests", group: "waiting", slug: "dogrulama", icon: "shield-checkmark-outline", Item: ApplicationCard },
  { name: "reports", group: "waiting", slug: "sikayetler", icon: "flag-outline", Item: ReportedItemCard },
  { name: "deletionRequests", group: "waiting", slug: "silme", icon: "trash-outline", Item: DeletionRequestCard },
  { name: "hidings", group: "inForce", slug: "gizlenenler", icon: "eye-off-outline", Item: HidingCard },
  { name: "suspensions", group: "inForce", slug: "askidakiler", icon: "pause-circle-outline", Item: SuspensionCard },
  { name: "verifiedProfiles", group: "inForce", slug: "rozetliler", icon: "ribbon-outline", Item: BadgeHolderCard },
  { name: "log", group: "log", slug: "gunluk", icon: "time-outline", Item: LogEntryCard },
];

export const listsIn = (group) => LISTS.filter((list) => list.group === group);
