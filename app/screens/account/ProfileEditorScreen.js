import ProfileFields from "#/components/account/ProfileFields";
import { photosBlocker } from "#/components/photos/PhotoWell";
import Screen, { Footer, ScrollBody } from "#/components/ui/Screen";
import SubmitButton from "#/components/ui/SubmitButton";
import TopBar from "#/components/ui/TopBar";
import { useLeaveGuard } from "#/hooks/useLeaveGuard";
import { useProfileForm } from "#/hooks/useProfileForm";
import { toast } from "#/stores/messages";
import { ACCOUNT } from "#/text/account";
import { COMMON } from "#/text/common";

export default function ProfileEditorScreen() {
  const { form, photo, hasChanges } = useProfileForm({
    onSaved() {
      toast(ACCOUNT.saved);
      leave();
    },
  });
  const leave = useLeaveGuard(hasChanges);

  return (
    <Screen>
      <TopBar size="form" title={ACCOUNT.editProfile} />
      <ScrollBody size="form">
        <ProfileFields form={form} photo={photo} />
      </ScrollBody>
      <Footer>
        <SubmitButton form={form} label={COMMON.save} blockedBy={photosBlocker(photo)} />
      </Footer>
    </Screen>
  );
}
