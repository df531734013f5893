import { canOfferServices } from "@tarim-agi/rules/permissions";

import ActionRow from "#/components/ui/ActionRow";
import { useOwnServices } from "#/hooks/useServices";
import { useOwnProfile } from "#/stores/session";
import { EXPERT_TITLES } from "#/text/expertTitles";
import { VERIFICATION } from "#/text/verification";

/** An Expert's rows on My Profile. Someone who is one no longer may still have services to look at or delete. */
export default function ExpertRows() {
  const profile = useOwnProfile();
  const hasServices = useOwnServices().items?.length > 0;
  const isExpert = canOfferServices(profile);

  return (
    <>
      {(isExpert || hasServices) && (
        <ActionRow icon="briefcase-outline" label={EXPERT_TITLES.ownServices} to={["OwnServices"]} />
      )}
      {isExpert && <ActionRow icon="time-outline" label={EXPERT_TITLES.hours} to={["Hours"]} />}
      {isExpert && (
        <ActionRow
          icon="shield-checkmark-outline"
          label={VERIFICATION.row}
          value={VERIFICATION.states[profile.verification]}
          to={["VerificationRequest"]}
        />
      )}
    </>
  );
}
