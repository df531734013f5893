import { APP_NAME } from "@tarim-agi/rules/wording";
import { useEffect } from "react";

import { RowsSkeleton } from "#/components/ui/Skeleton";
import { lazyModule } from "#/hooks/lazyModule";
import { abandonSession } from "#/hooks/useAccount";
import { takeAwaitingAction, useGoBack } from "#/hooks/useNavigationActions";
import { usePreferences } from "#/stores/preferences";
import { useSession, welcomeStep } from "#/stores/session";
import { WELCOME } from "#/text/welcome";

import WelcomeFrame from "./WelcomeFrame";

// It alone would put the form libraries into the first script.
const { load, useModule: useSignInStep } = lazyModule(() => import("./SignInStep"));

export const loadSignIn = load;

function SignIn() {
  const SignInStep = useSignInStep()?.default;
  if (SignInStep) return <SignInStep />;
  return (
    <WelcomeFrame title={APP_NAME} about={WELCOME.tagline}>
      <RowsSkeleton />
    </WelcomeFrame>
  );
}

function onLeaving(event) {
  const session = useSession.getState();
  usePreferences.setState({ hasBeenWelcomed: true });
  if (!welcomeStep(session)) return;
  // Only a screen's own action, such as signing out, leaves an account's steps. The system's Back has no source.
  if (session.token && !event.data.action.source) {
    event.preventDefault();
    return;
  }
  // What this visitor tapped must not run for whoever signs in next.
  takeAwaitingAction();
  if (session.profile && !session.token) abandonSession();
}

/** Shows whatever stands between the user and their account, then returns them to where they were. */
export default function WelcomeScreen({ navigation, children: accountSteps }) {
  const step = useSession(welcomeStep);
  const goBack = useGoBack();

  useEffect(() => navigation.addListener("beforeRemove", onLeaving), [navigation]);

  useEffect(() => {
    if (step) return;
    goBack();
    takeAwaitingAction()?.();
  }, [step, goBack]);

  return step === "signIn" ? <SignIn /> : accountSteps;
}
