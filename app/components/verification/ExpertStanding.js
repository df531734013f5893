import { canOfferServices } from "@tarim-agi/rules/permissions";
import { DAY } from "@tarim-agi/rules/time";

import ActionRow, { RowGroup } from "#/components/ui/ActionRow";
import { FLEX, HStack } from "#/components/ui/Stacks";
import Tag from "#/components/ui/Tag";
import Text from "#/components/ui/Text";
import { useOwnServices } from "#/hooks/useServices";
import { useOwnVerification } from "#/hooks/useVerification";
import { useOwnProfile } from "#/stores/session";
import { FIRST_STEPS, VERIFICATION } from "#/text/verification";

import RequestOutcome, { isRefused } from "./RequestOutcome";

// After that the badge beside the name says it.
const isOldNews = (request, profile) =>
  profile.verified && request?.reviewedAt && Date.now() - Date.parse(request.reviewedAt) > 7 * DAY;

function FirstSteps({ steps }) {
  const remaining = steps.filter(({ isDone }) => !isDone);
  if (remaining.length === 0) return null;

  return (
    <RowGroup>
      <HStack style={{ paddingTop: 10, paddingBottom: 4 }}>
        <Text weight="bold" heading={2} style={FLEX.share}>
          {FIRST_STEPS.title}
        </Text>
        <Tag label={FIRST_STEPS.progress(steps.length - remaining.length, steps.length)} />
      </HStack>
      {remaining.map(({ isDone: _isDone, ...step }) => (
        <ActionRow key={step.label} tone="warning" {...step} />
      ))}
    </RowGroup>
  );
}

function Standing({ profile }) {
  const verification = useOwnVerification().data;
  const services = useOwnServices().items;
  if (!verification || !services) return null;

  const { latest } = verification;
  const steps = [
    { ...FIRST_STEPS.phone, icon: "call-outline", to: ["ProfileEditor"], isDone: Boolean(profile.phone) },
    { ...FIRST_STEPS.service, icon: "briefcase-outline", to: ["ServiceEditor"], isDone: services.length > 0 },
    // A refusal has its own notice, with the way to apply again.
    !isRefused(latest) && {
      ...FIRST_STEPS.verification,
      icon: "shield-checkmark-outline",
      to: ["VerificationRequest"],
      isDone: profile.verified || latest?.status === "pending",
    },
  ];
  const applyAgain = { label: VERIFICATION.applyAgain, to: ["VerificationRequest"] };

  return (
    <>
      {!isOldNews(latest, profile) && (
        <RequestOutcome request={latest} actions={isRefused(latest) ? [applyAgain] : []} />
      )}
      <FirstSteps steps={steps.filter(Boolean)} />
    </>
  );
}

/** For My Profile: where an Expert's verification stands, and what is left for them to do. */
export default function ExpertStanding() {
  const profile = useOwnProfile();
  return canOfferServices(profile) ? <Standing profile={profile} /> : null;
}
