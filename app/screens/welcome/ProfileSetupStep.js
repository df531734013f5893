import { useRoute } from "@react-navigation/native";

import ProfileFields, { InterestsField } from "#/components/account/ProfileFields";
import { photosBlocker } from "#/components/photos/PhotoWell";
import Button from "#/components/ui/Button";
import { Footer } from "#/components/ui/Screen";
import { HStack } from "#/components/ui/Stacks";
import SubmitButton from "#/components/ui/SubmitButton";
import { useSignOut } from "#/hooks/useAccount";
import { useProfileForm } from "#/hooks/useProfileForm";
import { ACCOUNT } from "#/text/account";
import { TRUST_TITLES } from "#/text/trustTitles";
import { WELCOME } from "#/text/welcome";

import WelcomeFrame from "./WelcomeFrame";

export default function ProfileSetupStep() {
  // Only a farmer can do what this newcomer came for.
  const cameToSell = useRoute().params?.neden === "ilan";
  const { form, photo } = useProfileForm({ suggestedType: cameToSell ? "farmer" : null });
  const signOut = useSignOut();

  return (
    <WelcomeFrame
      title={WELCOME.setup.title}
      about={WELCOME.setup.about}
      below={
        <HStack wraps gap={24} style={{ justifyContent: "center" }}>
          <Button kind="plain" label={ACCOUNT.signOut.label} onPress={signOut} />
          <Button kind="plain" label={TRUST_TITLES.deletion} to={["AccountDeletion"]} />
        </HStack>
      }
      footer={
        <Footer>
          <SubmitButton form={form} label={WELCOME.setup.submit} blockedBy={photosBlocker(photo)} />
        </Footer>
      }
    >
      <ProfileFields form={form} photo={photo} />
      <InterestsField {...form.field("interests")} />
    </WelcomeFrame>
  );
}
