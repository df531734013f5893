import PendingErasureStep from "./PendingErasureStep";
import ProfileSetupStep from "./ProfileSetupStep";
import RecoveryCodeStep from "./RecoveryCodeStep";
import { useSession, welcomeStep } from "../../stores/session";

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
