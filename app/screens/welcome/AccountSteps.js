import { useSession, welcomeStep } from "#/stores/session";

import PendingErasureStep from "./PendingErasureStep";
import ProfileSetupStep from "./ProfileSetupStep";
import RecoveryCodeStep from "./RecoveryCodeStep";

const STEPS = {
  recoveryCode: RecoveryCodeStep,
  pendingErasure: PendingErasureStep,
  profileSetup: ProfileSetupStep,
};

/** The steps of the welcome that follow signing in. */
export default function AccountSteps() {
  const Step = STEPS[useSession(welcomeStep)];
  return Step ? <Step /> : null;
}
