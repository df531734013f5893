import ApplicationCard from "#/components/moderation/ApplicationCard";
import BadgeHolderCard from "#/components/moderation/BadgeHolderCard";
import DeletionRequestCard from "#/components/moderation/DeletionRequestCard";
import LogEntryCard from "#/components/moderation/LogEntryCard";
import { HidingCard, SuspensionCard } from "#/components/moderation/SanctionCards";

import Overview from "./Overview";
import ReportQueue from "./ReportQueue";

/**
 * Each list by its name in the API, with the segment that it is under and its name in the web address.
 * It is a plain list of `Item`s, or has a `Body` of its own.
 */
// prettier-ignore
export const LISTS = [
  { name: "verificationRequests", group: "waiting", slug: "dogrulama", icon: "shield-checkmark-outline", Item: ApplicationCard },
  { name: "reports", group: "waiting", slug: "sikayetler", icon: "flag-outline", Body: ReportQueue },
  { name: "deletionRequests", group: "waiting", slug: "silme", icon: "trash-outline", Item: DeletionRequestCard },
  { name: "hidings", group: "inForce", slug: "gizlenenler", icon: "eye-off-outline", Item: HidingCard },
  { name: "suspensions", group: "inForce", slug: "askidakiler", icon: "pause-circle-outline", Item: SuspensionCard },
  { name: "verifiedProfiles", group: "inForce", slug: "rozetliler", icon: "ribbon-outline", Item: BadgeHolderCard },
  { name: "log", group: "log", slug: "gunluk", icon: "time-outline", Item: LogEntryCard },
  { name: "overview", group: "overview", slug: "ozet", Body: Overview },
];

export const listsIn = (group) => LISTS.filter((list) => list.group === group);
