import { formatPhone, isMobile, whatsAppLink } from "@tarim-agi/rules/phone";

import Button from "#/components/ui/Button";
import Sheet from "#/components/ui/Sheet";
import Text from "#/components/ui/Text";
import { copyText, dial, openLink } from "#/device/links";
import { toast } from "#/stores/messages";
import { COMMON } from "#/text/common";
import { PEOPLE } from "#/text/people";

/** A person's number, where no dialer can be opened straight away. */
export default function PhoneSheet({ person: { displayName, phone }, message, onClose }) {
  async function copy() {
    await copyText(formatPhone(phone));
    onClose();
    toast(PEOPLE.phoneCopied);
  }

  const buttons = (
    <>
      <Button icon="call" label={PEOPLE.call} onPress={() => dial(phone).catch(copy)} />
      {isMobile(phone) && (
        <Button
          kind="soft"
          icon="logo-whatsapp"
          label={PEOPLE.whatsApp}
          onPress={() => openLink(whatsAppLink(phone, message))}
        />
      )}
      <Button kind="neutral" icon="copy-outline" label={COMMON.copy} onPress={copy} />
    </>
  );
  return (
    <Sheet title={displayName} footer={buttons} onClose={onClose}>
      <Text variant="title" isCentred selectable>
        {formatPhone(phone)}
      </Text>
      {!isMobile(phone) && (
        <Text variant="small" tone="muted" isCentred>
          {PEOPLE.landline}
        </Text>
      )}
    </Sheet>
  );
}
