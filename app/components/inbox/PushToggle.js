import { KIND_ICONS } from "./kindIcons";
import { usePushToggle } from "../../hooks/usePushSettings";
import { PUSH } from "../../text/inbox";
import SwitchRow from "../ui/SwitchRow";

export default function PushToggle({ kind }) {
  const { isOn, toggle } = usePushToggle(kind);
  return <SwitchRow icon={KIND_ICONS[kind]} {...PUSH.kinds[kind]} isOn={isOn} onPress={toggle} />;
}
