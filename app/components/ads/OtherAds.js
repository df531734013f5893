import { OTHER_ADS_SHOWN } from "@tarim-agi/rules/adWording";
import { GAP } from "@tarim-agi/rules/metrics";
import { StyleSheet, View } from "react-native";

import { VStack } from "#/components/ui/Stacks";
import Strip from "#/components/ui/Strip";
import Text from "#/components/ui/Text";
import { useSellerAds } from "#/hooks/useAds";
import { useLayout } from "#/hooks/useLayout";
import { ADS } from "#/text/ads";

import AdCard from "./AdCard";

/** The seller's newest other ads, in a strip. Their page has the rest. */
export default function OtherAds({ ad }) {
  const { isWide, fontScale } = useLayout();
  const others = useSellerAds(ad.ownerId)
    .items?.filter(({ id }) => id !== ad.id)
    .slice(0, OTHER_ADS_SHOWN);
  if (!others?.length) return null;

  return (
    <VStack gap={4}>
      <Text weight="bold" heading={2}>
        {ADS.detail.otherAds}
      </Text>
      <Strip gap={GAP} style={styles.strip}>
        {others.map((other) => (
          <View key={other.id} style={{ width: (isWide ? 220 : 164) * fontScale }}>
            <AdCard ad={other} />
          </View>
        ))}
      </Strip>
    </VStack>
  );
}

const styles = StyleSheet.create({ strip: { alignItems: "stretch", paddingTop: 4, paddingBottom: GAP } });
