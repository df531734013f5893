import { useState } from "react";

import SwitchRow from "#/components/ui/SwitchRow";
import { CAN_REPORT_CRASHES, isReportingCrashes, setReportingCrashes } from "#/device/crashReports";
import { ACCOUNT } from "#/text/account";

/** The user's switch for crash reports; nothing in a build that sends none. */
export default function CrashReportsRow() {
  const [isOn, setIsOn] = useState(isReportingCrashes);
  if (!CAN_REPORT_CRASHES) return null;

  function toggle() {
    setReportingCrashes(!isOn);
    setIsOn(!isOn);
  }
  return <SwitchRow icon="bug-outline" {...ACCOUNT.crashReports} isOn={isOn} onPress={toggle} />;
}
