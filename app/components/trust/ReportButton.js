import { isModerator } from "@tarim-agi/rules/permissions";

import IconButton from "#/components/ui/IconButton";
import { useOwnProfile } from "#/stores/session";
import { TRUST_TITLES } from "#/text/trustTitles";

/** A link to the report form for an item, or for a moderator to the decisions on it. Its owner sees none. */
export default function ReportButton({ targetType, targetId, ownerId, kind, ...button }) {
  const viewer = useOwnProfile();
  if (viewer && viewer.id === ownerId) return null;

  const link = isModerator(viewer)
    ? {
        icon: "shield-half-outline",
        label: TRUST_TITLES.moderatedItem,
        to: ["ModeratedItem", { targetType, targetId }],
      }
    : {
        icon: "flag-outline",
        label: TRUST_TITLES.report,
        to: ["Report", { targetType, targetId, ...(ownerId && { ownerId }) }],
      };

  return <IconButton kind={kind} tone={kind === "bare" ? "muted" : "text"} {...link} {...button} />;
}
