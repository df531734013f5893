import { canOfferServices } from "@tarim-agi/rules/permissions";

import Notice from "#/components/ui/Notice";
import { useOwnProfile } from "#/stores/session";
import { FIRST_STEPS, VERIFICATION } from "#/text/verification";

/** Shows an Expert who has no badge, and has not applied, the way to one. */
export default function InvitationToApply() {
  const profile = useOwnProfile();
  if (!canOfferServices(profile) || profile.verification !== "none") return null;

  const apply = { label: FIRST_STEPS.verification.label, to: ["VerificationRequest"] };
  return <Notice icon="shield-checkmark-outline" {...VERIFICATION.invitation} actions={[apply]} />;
}
