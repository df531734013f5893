import IconButton from "#/components/ui/IconButton";
import { useOwnProfile } from "#/stores/session";
import { TRUST_TITLES } from "#/text/trustTitles";

/** A link to the report form for an item. Its owner sees none. */
export default function ReportButton({ targetType, targetId, ownerId, kind, ...button }) {
  const viewer = useOwnProfile();
  if (viewer && viewer.id === ownerId) return null;

  return (
    <IconButton
      icon="flag-outline"
      label={TRUST_TITLES.report}
      kind={kind}
      tone={kind === "bare" ? "muted" : "text"}
      to={["Report", { targetType, targetId, ...(ownerId && { ownerId }) }]}
      {...button}
    />
  );
}
