import HoursFields from "#/components/experts/HoursFields";
import Unreachable from "#/components/experts/Unreachable";
import Screen, { Footer, ScrollBody } from "#/components/ui/Screen";
import SubmitButton from "#/components/ui/SubmitButton";
import TopBar from "#/components/ui/TopBar";
import { useLeaveGuard } from "#/hooks/useLeaveGuard";
import { useProfileForm } from "#/hooks/useProfileForm";
import { toast } from "#/stores/messages";
import { useOwnProfile } from "#/stores/session";
import { COMMON } from "#/text/common";
import { EXPERT_TITLES } from "#/text/expertTitles";
import { HOURS } from "#/text/services";

export default function HoursScreen() {
  const { phone } = useOwnProfile();
  const { form, hasChanges } = useProfileForm({
    onSaved() {
      toast(HOURS.saved);
      leave();
    },
  });
  const leave = useLeaveGuard(hasChanges);

  return (
    <Screen>
      <TopBar size="form" title={EXPERT_TITLES.hours} />
      <ScrollBody size="form">
        {!phone && <Unreachable />}
        <HoursFields form={form} />
      </ScrollBody>
      <Footer>
        <SubmitButton form={form} label={COMMON.save} />
      </Footer>
    </Screen>
  );
}
