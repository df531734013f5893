import { profileSchema } from "@tarim-agi/rules/schemas/profile";

import { InterestsField } from "#/components/account/ProfileFields";
import Sheet from "#/components/ui/Sheet";
import SubmitButton from "#/components/ui/SubmitButton";
import { saveProfile } from "#/hooks/useAccount";
import { useForm } from "#/hooks/useForm";
import { useOwnProfile } from "#/stores/session";
import { ACCOUNT } from "#/text/account";
import { COMMON } from "#/text/common";

const schema = profileSchema.pick(["interests"]);

export default function InterestsSheet({ onClose }) {
  const { interests } = useOwnProfile();
  const form = useForm({
    schema,
    initialValues: { interests },
    save: (changes) => saveProfile(changes).then(onClose),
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
