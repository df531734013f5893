import { useEffect } from "react";

import { abandonSession } from "#/hooks/useAccount";
import { takeAwaitingAction, useGoBack } from "#/hooks/useNavigationActions";
import { usePreferences } from "#/stores/preferences";
import { useSession, welcomeStep } from "#/stores/session";

import SignInStep from "./SignInStep";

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

  return step === "signIn" ? <SignInStep /> : accountSteps;
}
