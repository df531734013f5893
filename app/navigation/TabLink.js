import { CommonActions, useLinkProps } from "@react-navigation/native";

import { SpringPressable } from "#/components/ui/motion";

/** A link to a tab, which keeps the filters that it had. `onReselect` is called for a tap on the open one. */
export default function TabLink({ name, isActive, onReselect, ...props }) {
  const action = CommonActions.navigate("Home", { screen: name, merge: true }, { pop: true });
  const { onPress, ...link } = useLinkProps({ screen: "Home", params: { screen: name }, action });

  function press(event) {
    onPress(event);
    if (isActive) onReselect?.();
  }
  return (
    <SpringPressable
      {...link}
      aria-current={isActive ? "page" : undefined}
      accessibilityState={{ selected: isActive }}
      onPress={press}
      {...props}
    />
  );
}
