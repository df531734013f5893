import { canOfferServices } from "@tarim-agi/rules/permissions";
import { StyleSheet } from "react-native";

import Button from "#/components/ui/Button";
import IconButton from "#/components/ui/IconButton";
import { HStack } from "#/components/ui/Stacks";
import { useServiceActions } from "#/hooks/useServices";
import { useTapPause } from "#/hooks/useTapPause";
import { useOwnProfile } from "#/stores/session";
import { COMMON } from "#/text/common";
import { OWN_SERVICES } from "#/text/services";

/** The owner's buttons: edit, pause or resume where that is theirs to do, and delete. */
export default function ServiceControls({ service: { id, title, status }, isSmall, onRemoved }) {
  const actions = useServiceActions(id, { onRemoved });
  const isExpert = canOfferServices(useOwnProfile());
  const isBusy = useTapPause([status]) || actions.isPending;
  const toggle = {
    active: { kind: "neutral", label: OWN_SERVICES.pause, onPress: actions.pause },
    paused: isExpert && { label: OWN_SERVICES.resume, onPress: actions.resume },
  }[status];

  return (
    <HStack wraps>
      <Button
        isSmall={isSmall}
        kind="soft"
        label={COMMON.edit}
        to={["ServiceEditor", { duzenle: id }]}
        style={styles.button}
      />
      {toggle && <Button isSmall={isSmall} isBusy={isBusy} style={styles.button} {...toggle} />}
      <IconButton
        kind="bare"
        tone="danger"
        icon="trash-outline"
        label={OWN_SERVICES.removeLabel(title)}
        onPress={actions.remove}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
