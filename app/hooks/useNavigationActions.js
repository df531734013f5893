import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect } from "react";

import { useSession, welcomeStep } from "#/stores/session";
import { CONTENT_KINDS } from "#/text/contentKinds";

/** Goes back, or home where a link opened this screen with nothing beneath it. */
export function useGoBack() {
  const navigation = useNavigation();
  return useCallback(
    () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate("Home")),
    [navigation],
  );
}

/** The props of a button that leads to the tab of a kind of content. */
export function useHomeButton(kind) {
  const navigation = useNavigation();
  const { label, tab } = CONTENT_KINDS[kind].home;
  return { label, onPress: () => navigation.popTo("Home", { screen: tab }) };
}

/** Names the browser's tab after what the screen shows, once that is known. */
export function usePageTitle(title) {
  const navigation = useNavigation();
  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
}

let awaitingAccount = null;

/** What the visitor tapped before signing in, handed over once. */
export function takeAwaitingAction() {
  const action = awaitingAccount?.action;
  awaitingAccount = null;
  return action;
}

/** The props of the `ContactButtons` that the visitor tapped, if that is what they tapped. */
export const awaitedContact = () => awaitingAccount?.contact;

/**
 * `withAccount(action)` runs it at once or, for a visitor, when they have signed in and are back.
 * `reason` names the line of `WELCOME.reasons` that tells them why.
 */
export function useWithAccount(reason = "devam") {
  const navigation = useNavigation();
  return useCallback(
    (action, contact) => {
      if (!welcomeStep(useSession.getState())) return action?.();
      awaitingAccount = { action, contact };
      return navigation.navigate("Welcome", { neden: reason });
    },
    [navigation, reason],
  );
}
