import { StyleSheet } from "react-native";

import BrandHeader from "#/components/ui/BrandHeader";
import Panel from "#/components/ui/Panel";
import Screen, { ScrollBody } from "#/components/ui/Screen";
import TopBar from "#/components/ui/TopBar";
import { GUTTER, RADIUS } from "#/theme/metrics";

/** The green header with the leaf, a floating card for the children, and what comes `below` it. */
export default function WelcomeFrame({ title, about, onBack, below, footer, children }) {
  const header = (
    <BrandHeader
      size="form"
      title={title}
      about={about}
      bar={onBack && <TopBar size="form" onBack={onBack} />}
    />
  );
  return (
    <Screen>
      <ScrollBody size="form" header={header}>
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
