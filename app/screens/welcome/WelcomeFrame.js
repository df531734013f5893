import { GUTTER, RADIUS } from "@tarim-agi/rules/metrics";
import { StyleSheet } from "react-native";

import BrandHeader from "#/components/ui/BrandHeader";
import Panel from "#/components/ui/Panel";
import Screen, { ScrollBody } from "#/components/ui/Screen";

/** The green header with the leaf, a floating card for the children, and what comes `above` and `below` it. */
export default function WelcomeFrame({ title, about, bar, above, below, footer, children }) {
  const header = <BrandHeader size="form" title={title} about={about} bar={bar} />;
  return (
    <Screen hasGreenHeader>
      <ScrollBody size="form" header={header}>
        {above && <Panel style={styles.card}>{above}</Panel>}
        <Panel style={styles.card}>{children}</Panel>
        {below}
      </ScrollBody>
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: GUTTER, padding: 18, borderRadius: RADIUS.sheet },
});
