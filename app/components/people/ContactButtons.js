import { isMobile, whatsAppLink } from "@tarim-agi/rules/phone";
import { useState } from "react";

import Button from "#/components/ui/Button";
import { FLEX } from "#/components/ui/Stacks";
import { canDial, dial, openLink } from "#/device/links";
import { useWithAccount } from "#/hooks/useNavigationActions";
import { isOnline } from "#/stores/connection";
import { toast } from "#/stores/messages";
import { useSession } from "#/stores/session";
import { COMMON } from "#/text/common";
import { PEOPLE } from "#/text/people";

import PhoneSheet from "./PhoneSheet";

/** Why a signed-in user was sent this person without a number. */
export function whyNoPhone(person) {
  if (person?.callerSuspended) return PEOPLE.phoneWhileSuspended;
  return person?.phoneLimitReached ? PEOPLE.phoneLimit : PEOPLE.phoneUnavailable;
}

/**
 * WhatsApp and Call, as children of a row; nothing for a person without a phone. The number comes
 * only to signed-in users, so `reload` must fetch the record again and return its person.
 * `categoryId` is that of the listing, if they are on one, and `onContact` is called when a tap leads to the number.
 */
export default function ContactButtons({ person, message, reload, categoryId, onContact }) {
  const withAccount = useWithAccount("numara");
  const [revealed, setRevealed] = useState(null);
  if (!person.hasPhone) return null;

  // Opening another app needs the tap itself, so a number that arrives later is shown instead.
  async function reveal() {
    if (!isOnline()) return toast(COMMON.offline.cannotWrite, { isProblem: true });
    const fresh = await reload();
    if (!fresh?.phone) return toast(whyNoPhone(fresh), { isProblem: true });
    onContact?.();
    return setRevealed(fresh);
  }

  const reach = (open) => () => {
    if (!person.phone || !useSession.getState().token)
      return withAccount(reveal, { person, message, reload, categoryId, onContact });
    onContact?.();
    return open().catch(() => setRevealed(person));
  };
  const call = async () => (canDial() ? dial(person.phone) : setRevealed(person));
  const write = () => openLink(whatsAppLink(person.phone, message));

  return (
    <>
      {(!person.phone || isMobile(person.phone)) && (
        <Button
          kind="soft"
          icon="logo-whatsapp"
          label={PEOPLE.whatsApp}
          onPress={reach(write)}
          style={FLEX.share}
        />
      )}
      <Button icon="call" label={PEOPLE.call} onPress={reach(call)} style={FLEX.share} />
      {revealed && <PhoneSheet person={revealed} message={message} onClose={() => setRevealed(null)} />}
    </>
  );
}
