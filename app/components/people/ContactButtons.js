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
import { useIsCramped } from "#/theme/ThemeProvider";

import PhoneSheet from "./PhoneSheet";

/** Why a signed-in user was sent this person without a number. */
export function whyNoPhone(person) {
  if (person?.callerSuspended) return PEOPLE.phoneWhileSuspended;
  return person?.phoneLimitReached ? PEOPLE.phoneLimit : PEOPLE.phoneUnavailable;
}

/**
 * WhatsApp and Call, or with `isCompact` a small Call alone, as children of a row; nothing for a person
 * without a phone. The number comes only to signed-in users, and never in a list, so `reload` must fetch
 * the record and return its person. `categoryId` is that of the listing, if they are on one, and
 * `onContact` is called when a tap leads to the number.
 */
export default function ContactButtons({ isCompact, ...contact }) {
  const { person, message, reload, onContact } = contact;
  const withAccount = useWithAccount("numara");
  const [revealed, setRevealed] = useState(null);
  const [isFetching, setIsFetching] = useState(false);
  const isCramped = useIsCramped();
  if (!person.hasPhone) return null;

  // A browser may refuse to open another app so long after the tap, so the number is shown as well.
  async function reveal(dials) {
    if (!isOnline()) return toast(COMMON.offline.cannotWrite, { isProblem: true });
    setIsFetching(true);
    const fresh = await reload();
    setIsFetching(false);
    if (!fresh?.phone) return toast(whyNoPhone(fresh), { isProblem: true });
    onContact?.();
    if (dials) dial(fresh.phone).catch(() => {});
    return setRevealed(fresh);
  }

  function reach(tap, open, { isCall } = {}) {
    const isSignedIn = Boolean(useSession.getState().token);
    // A tap on the server's page is repeated here by a script.
    const isRepeated = tap?.isTrusted === false;
    if (!person.phone || !isSignedIn || isRepeated)
      return withAccount(() => reveal(isCall && isSignedIn && canDial()), contact);
    onContact?.();
    return open().catch(() => setRevealed(person));
  }
  const call = async () => (canDial() ? dial(person.phone) : setRevealed(person));
  const write = () => openLink(whatsAppLink(person.phone, message));
  const look = isCompact
    ? { isSmall: true, "aria-label": PEOPLE.callTo(person.displayName), style: isCramped && FLEX.share }
    : { style: FLEX.share };

  return (
    <>
      {!isCompact && (!person.phone || isMobile(person.phone)) && (
        <Button
          kind="soft"
          icon="logo-whatsapp"
          label={PEOPLE.whatsApp}
          onPress={(tap) => reach(tap, write)}
          style={FLEX.share}
        />
      )}
      {/* Without its icon, "Ara" also reads as "search". */}
      <Button
        icon="call"
        keepsIcon
        label={PEOPLE.call}
        isBusy={isFetching}
        onPress={(tap) => reach(tap, call, { isCall: true })}
        {...look}
      />
      {revealed && <PhoneSheet person={revealed} message={message} onClose={() => setRevealed(null)} />}
    </>
  );
}
