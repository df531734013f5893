import { useState } from "react";

import { nextStepFor } from "#/components/ads/nextStepFor";
import OwnAdMenu from "#/components/ads/OwnAdMenu";
import ContactButtons from "#/components/people/ContactButtons";
import Button from "#/components/ui/Button";
import IconButton from "#/components/ui/IconButton";
import { FLEX, HStack } from "#/components/ui/Stacks";
import { countContact } from "#/hooks/useAds";
import { useGoBack } from "#/hooks/useNavigationActions";
import { useAdActions } from "#/hooks/useOwnAds";
import { useTapPause } from "#/hooks/useTapPause";
import { ADS } from "#/text/ads";
import { COMMON } from "#/text/common";
import { OWN_ADS } from "#/text/ownAds";

export function BuyerActions({ ad, reload }) {
  return (
    <HStack gap={12}>
      <ContactButtons
        person={ad.owner}
        categoryId={ad.categoryId}
        message={ADS.detail.whatsAppMessage(ad)}
        onContact={() => countContact(ad.id)}
        reload={async () => (await reload()).data?.owner}
      />
    </HStack>
  );
}

export function OwnerActions({ ad }) {
  const actions = useAdActions({ onRemoved: useGoBack() });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const nextStep = nextStepFor(ad, actions);
  const isTapPaused = useTapPause([ad.status]);

  return (
    <HStack wraps>
      <Button
        kind="soft"
        label={COMMON.edit}
        to={["AdEditor", { duzenle: ad.id }]}
        style={!nextStep && FLEX.share}
      />
      {nextStep && <Button {...nextStep} isBusy={actions.isPending || isTapPaused} style={{ flexGrow: 1 }} />}
      <IconButton
        kind="bare"
        icon="ellipsis-horizontal"
        label={OWN_ADS.more}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && <OwnAdMenu ad={ad} actions={actions} onClose={() => setIsMenuOpen(false)} />}
    </HStack>
  );
}
