import { formatPhone } from "@tarim-agi/rules/phone";

import Notice from "#/components/ui/Notice";
import { addPhone, saveProfile, useLoginPhone } from "#/hooks/useAccount";
import { useAction } from "#/hooks/useAction";
import { toast } from "#/stores/messages";
import { useOwnProfile } from "#/stores/session";
import { NO_PHONE } from "#/text/ownAds";

/** Tells a seller that nobody can reach them, until they add a number or say that they want none. */
export default function NoPhoneNotice({ style }) {
  const { phone, declinesPhone } = useOwnProfile();
  const loginPhone = useLoginPhone();
  const add = useAction(addPhone, { onSuccess: () => toast(NO_PHONE.added) });
  const decline = useAction(() => saveProfile({ declinesPhone: true }), {
    onSuccess: () => toast(NO_PHONE.declined),
  });
  if (phone || declinesPhone) return null;

  const actions = [
    loginPhone && { label: NO_PHONE.show(formatPhone(loginPhone)), onPress: () => add.mutate(loginPhone) },
    { label: loginPhone ? NO_PHONE.addAnother : NO_PHONE.add, to: ["ProfileEditor"] },
    { label: NO_PHONE.decline, onPress: () => decline.mutate() },
  ];
  return (
    <Notice
      tone="warning"
      icon="call-outline"
      {...NO_PHONE.notice}
      actions={actions.filter(Boolean)}
      style={style}
    />
  );
}
