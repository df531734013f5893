import { profileSchema } from "@tarim-agi/rules/schemas/profile";
import { useState } from "react";

import { InterestsField } from "#/components/account/ProfileFields";
import Sheet from "#/components/ui/Sheet";
import SubmitButton from "#/components/ui/SubmitButton";
import { useForm } from "#/hooks/useForm";
import { editProfile } from "#/hooks/useProfileForm";
import { useOwnProfile } from "#/stores/session";
import { ACCOUNT } from "#/text/account";
import { COMMON } from "#/text/common";

const schema = profileSchema.pick(["interests"]);

export default function InterestsSheet({ onClose }) {
  const [profile] = useState(useOwnProfile());
  const form = useForm({
    schema,
    initialValues: { interests: profile.interests },
    save: (values) => editProfile(profile, values).then(onClose),
  });

  return (
    <Sheet
      title={ACCOUNT.interests}
      onClose={onClose}
      footer={<SubmitButton form={form} label={COMMON.save} />}
    >
      <InterestsField {...form.field("interests")} />
    </Sheet>
  );
}
