import { AD_LIMITS } from "@tarim-agi/rules/limits";
import { GAP } from "@tarim-agi/rules/metrics";
import { View } from "react-native";

import Button from "#/components/ui/Button";
import Panel from "#/components/ui/Panel";
import { HStack, VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { useRenewAllAds } from "#/hooks/useOwnAds";
import { AD_TOOL_TITLES } from "#/text/adToolTitles";
import { OWN_ADS } from "#/text/ownAds";
import { themedStyles } from "#/theme/ThemeProvider";

/** How many of a seller's places are taken, and what they can do to all of their ads at once. */
export default function OwnAdsSummary({ counts: { active, expired }, isFarmer }) {
  const styles = useStyles();
  const renewAll = useRenewAllAds();
  return (
    <Panel style={styles.summary}>
      <VStack gap={8} style={styles.gauge}>
        <Text variant="small" weight="semibold">
          {OWN_ADS.placesUsed(active)}
        </Text>
        <View style={styles.track}>
          <View style={[styles.filled, { width: `${(100 * active) / AD_LIMITS.active}%` }]} />
        </View>
      </VStack>
      {isFarmer && (
        <HStack wraps style={styles.buttons}>
          {active > 1 && (
            <Button
              isSmall
              kind="soft"
              label={AD_TOOL_TITLES.priceList}
              to={["PriceList"]}
              style={styles.button}
            />
          )}
          <Button
            isSmall
            kind="soft"
            label={AD_TOOL_TITLES.spreadsheet}
            to={["Spreadsheet"]}
            style={styles.button}
          />
          {active + expired > 1 && (
            <Button
              isSmall
              kind="soft"
              label={OWN_ADS.renewAll}
              isBusy={renewAll.isPending}
              onPress={() => renewAll.mutate()}
              style={styles.button}
            />
          )}
        </HStack>
      )}
    </Panel>
  );
}

const useStyles = themedStyles((colors) => ({
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    marginTop: 4,
    marginBottom: 8,
    padding: GAP,
  },
  // On one line the gauge takes the spare room; on a line of their own the buttons do.
  gauge: { flexGrow: 100, flexShrink: 1, minWidth: 150 },
  buttons: { flexGrow: 1, flexShrink: 1 },
  button: { flexGrow: 1 },
  track: { height: 6, borderRadius: 3, overflow: "hidden", backgroundColor: colors.line },
  filled: { height: 6, backgroundColor: colors.primary },
}));
