import { useNavigation, useRoute } from "@react-navigation/native";
import { useState } from "react";

import ProfileFields, { InterestsField } from "#/components/account/ProfileFields";
import { photosBlocker } from "#/components/photos/PhotoWell";
import IconButton from "#/components/ui/IconButton";
import MenuSheet from "#/components/ui/MenuSheet";
import { Footer } from "#/components/ui/Screen";
import SubmitButton from "#/components/ui/SubmitButton";
import TopBar from "#/components/ui/TopBar";
import { awaitedContact } from "#/hooks/useNavigationActions";
import { useProfileForm } from "#/hooks/useProfileForm";
import { useSignOut } from "#/hooks/useSignOut";
import { usePreferences } from "#/stores/preferences";
import { useViewerLocation } from "#/stores/viewerLocation";
import { ACCOUNT } from "#/text/account";
import { TRUST_TITLES } from "#/text/trustTitles";
import { WELCOME } from "#/text/welcome";

import AwaitedContact from "./AwaitedContact";
import { proposeProfile } from "./proposals";
import WelcomeFrame from "./WelcomeFrame";

const TEXT = WELCOME.setup;

/** The ways out of an unfinished account, kept far from the button that finishes it. */
function AccountMenu() {
  const navigation = useNavigation();
  const signOut = useSignOut();
  const [isOpen, setIsOpen] = useState(false);
  const rows = [
    { icon: "log-out-outline", label: ACCOUNT.signOut.label, onPress: signOut },
    {
      icon: "trash-outline",
      tone: "danger",
      label: TRUST_TITLES.deletion,
      onPress: () => navigation.navigate("AccountDeletion"),
    },
  ];

  return (
    <TopBar isTab size="form">
      <IconButton icon="ellipsis-horizontal" label={TEXT.options} onPress={() => setIsOpen(true)} />
      {isOpen && <MenuSheet title={TEXT.options} rows={rows} onClose={() => setIsOpen(false)} />}
    </TopBar>
  );
}

export default function ProfileSetupStep() {
  const reason = useRoute().params?.neden;
  const [contact] = useState(awaitedContact);
  const [proposed] = useState(() =>
    proposeProfile({
      reason,
      categoryId: contact?.categoryId,
      point: useViewerLocation.getState().point,
      provinceId: usePreferences.getState().provinceId,
    }),
  );
  const { form, photo } = useProfileForm({ proposed });

  return (
    <WelcomeFrame
      title={TEXT.title}
      about={TEXT.about}
      bar={<AccountMenu />}
      above={contact && <AwaitedContact {...contact} />}
      footer={
        <Footer>
          <SubmitButton form={form} label={TEXT.submit} blockedBy={photosBlocker(photo)} />
        </Footer>
      }
    >
      <ProfileFields form={form} photo={photo} />
      <InterestsField {...form.field("interests")} />
    </WelcomeFrame>
  );
}
