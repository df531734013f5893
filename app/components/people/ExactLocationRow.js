import { hasBusinessPage } from "@tarim-agi/rules/permissions";
import { useState } from "react";

import ActionRow from "#/components/ui/ActionRow";
import Button from "#/components/ui/Button";
import Sheet from "#/components/ui/Sheet";
import Text from "#/components/ui/Text";
import { farPointWarning, useExactLocation } from "#/hooks/useExactLocation";
import { useOwnProfile } from "#/stores/session";
import { EXACT_LOCATION as TEXT } from "#/text/businessPage";

/** Sets or takes back the exact point of the own page. */
export default function ExactLocationRow() {
  const profile = useOwnProfile();
  const { show, remove, isLocating } = useExactLocation();
  const [isOpen, setIsOpen] = useState(false);
  const isShown = profile.showExactLocation;
  if (!hasBusinessPage(profile)) return null;

  const close = () => setIsOpen(false);
  const closing = (action) => () => {
    close();
    action();
  };
  const buttons = (
    <>
      <Button icon="locate" label={isShown ? TEXT.update : TEXT.show} onPress={closing(show)} />
      {isShown && <Button kind="danger" label={TEXT.remove} onPress={closing(remove)} />}
    </>
  );
  const state = isShown ? [TEXT.shown, farPointWarning(profile)].filter(Boolean).join(". ") : TEXT.notShown;

  return (
    <>
      <ActionRow
        icon="location-outline"
        label={TEXT.label}
        about={isLocating ? TEXT.locating : state}
        disabled={isLocating}
        opens
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={isShown ? TEXT.isPublic : TEXT.willBePublic} footer={buttons} onClose={close}>
          <Text tone="muted">{TEXT.warning}</Text>
        </Sheet>
      )}
    </>
  );
}
