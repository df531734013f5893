import SwitchRow from "#/components/ui/SwitchRow";
import { usePushToggle } from "#/hooks/usePushSettings";
import { PUSH } from "#/text/inbox";

import { KIND_ICONS } from "./kindIcons";

export default function PushToggle({ kind }) {
  const { isOn, toggle } = usePushToggle(kind);
  return <SwitchRow icon={KIND_ICONS[kind]} {...PUSH.kinds[kind]} isOn={isOn} onPress={toggle} />;
}
