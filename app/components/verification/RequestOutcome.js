import Notice from "#/components/ui/Notice";
import { VERIFICATION } from "#/text/verification";

const LOOKS = {
  pending: { tone: "warning", icon: "time-outline" },
  approved: { tone: "primary", icon: "shield-checkmark" },
  rejected: { tone: "danger", icon: "close-circle-outline" },
  revoked: { tone: "danger", icon: "shield-outline" },
};

export const isRefused = (request) => ["rejected", "revoked"].includes(request?.status);

/** Where a verification request stands, with the moderator's reason if there is one. Nothing for a cancelled one. */
export default function RequestOutcome({ request, actions }) {
  const look = LOOKS[request?.status];
  if (!look) return null;
  return <Notice {...look} {...VERIFICATION.outcomes[request.status](request)} actions={actions} />;
}
