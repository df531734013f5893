import { StackActions, useLinkProps } from "@react-navigation/native";

import { SpringPressable } from "./motion";

const TOGGLE_ROLES = ["checkbox", "radio", "switch", "tab"];

function Link({ to: [screen, params], ...props }) {
  const link = useLinkProps({ screen, params, action: StackActions.push(screen, params) });
  return <SpringPressable {...props} {...link} />;
}

/** Whatever can be tapped. With `to={[screen, params]}` it is a link, with a real address on the web. */
export default function Touchable({ to, role = "button", ...props }) {
  if (to) return <Link to={to} {...props} />;

  // React Native for Web handles the space bar only on buttons.
  function onKeyDown(event) {
    if (event.key !== " " || props.disabled) return;
    event.preventDefault();
    props.onPress();
  }
  return <SpringPressable role={role} {...(TOGGLE_ROLES.includes(role) && { onKeyDown })} {...props} />;
}
