import { describeLot } from "@tarim-agi/rules/adWording";
import { timeAgo } from "@tarim-agi/rules/dates";
import { GAP, TOUCH_TARGET } from "@tarim-agi/rules/metrics";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import PlaceLine from "#/components/places/PlaceLine";
import Panel from "#/components/ui/Panel";
import { Bone, Loading } from "#/components/ui/Skeleton";
import { FLEX, HStack, VStack } from "#/components/ui/Stacks";
import Tag from "#/components/ui/Tag";
import Text from "#/components/ui/Text";
import { useLayout } from "#/hooks/useLayout";
import { ADS, distanceToAd } from "#/text/ads";
import { useIsCramped } from "#/theme/ThemeProvider";

import AdCover from "./AdCover";
import FavouriteButton from "./FavouriteButton";
import PriceLine from "./PriceLine";

const NARROWEST = { phoneCard: 150, wideCard: 220, row: 420 };
const ROW_PHOTO = 112;

// A grid card's title always takes this height, so that the prices of a row line up.
const TWO_LINES = 40;

/** How many ad cards, or rows, fit side by side. Larger text makes for fewer. */
export function useAdColumns({ asRows, size = "wide" } = {}) {
  const { contentWidth, isWide, fontScale } = useLayout(size);
  const narrowest = asRows ? NARROWEST.row : NARROWEST[isWide ? "wideCard" : "phoneCard"];
  return Math.max(1, Math.floor((contentWidth + GAP) / (narrowest * Math.max(1, fontScale * 0.85) + GAP)));
}

/** An ad in a grid, or with `isRow` in a list. With `from`, a point, it tells how far away it is. */
function AdCard({ ad, isRow: prefersRow, from }) {
  const isCramped = useIsCramped();
  const isRow = prefersRow && !isCramped;
  const gridPhoto = isCramped ? styles.lowPhoto : styles.gridPhoto;
  const { fontScale } = useLayout();
  const distance = from && distanceToAd(from, ad);
  const { quantity, terms } = describeLot(ad);

  return (
    <View style={styles.fill}>
      <Panel isFlush to={["AdDetail", { id: ad.id }]} style={[styles.fill, isRow && styles.row]}>
        <AdCover ad={ad} style={isRow ? styles.rowPhoto : gridPhoto} />
        {ad.status === "sold" && <Tag tone="onScrim" label={ADS.sold} style={styles.sold} />}
        <VStack gap={2} style={[styles.details, isRow && FLEX.share]}>
          <Text
            variant="small"
            weight="semibold"
            numberOfLines={2}
            style={isRow ? styles.besideHeart : !isCramped && { minHeight: TWO_LINES * fontScale }}
          >
            {ad.title}
          </Text>
          <View style={styles.fill}>
            <PriceLine ad={ad} />
            {terms.length > 0 && (
              <Text variant="caption" weight="semibold">
                {terms.join(" · ")}
              </Text>
            )}
          </View>
          <PlaceLine place={ad} />
          <Text variant="caption" tone="muted">
            {[distance, timeAgo(ad.publishedAt)].filter(Boolean).join(" · ")}
          </Text>
        </VStack>
        {quantity && (
          // Last, so that a screen reader begins with the title.
          <View style={[styles.overPhoto, isRow ? styles.overRowPhoto : gridPhoto]}>
            <Tag tone="onScrim" label={quantity} />
          </View>
        )}
      </Panel>
      <FavouriteButton
        ad={ad}
        kind={isRow ? "bare" : "disc"}
        style={[styles.heart, !isRow && styles.heartOnPhoto]}
      />
    </View>
  );
}

export default memo(AdCard);

export function AdCardsSkeleton({ columns }) {
  const cards = Array.from({ length: columns }, (_, index) => (
    <Panel key={index} isFlush style={FLEX.share}>
      <Bone height="auto" style={[styles.gridPhoto, { borderRadius: 0 }]} />
      <VStack gap={10} style={styles.details}>
        <Bone />
        <Bone width="50%" height={20} />
        <Bone width="70%" />
      </VStack>
    </Panel>
  ));
  return (
    <Loading>
      <HStack gap={GAP}>{cards}</HStack>
      <HStack gap={GAP}>{cards}</HStack>
    </Loading>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  row: { flexDirection: "row" },
  gridPhoto: { aspectRatio: 1.4 },
  lowPhoto: { aspectRatio: 2.2 },
  rowPhoto: { width: ROW_PHOTO, minHeight: ROW_PHOTO },
  details: { flexGrow: 1, padding: 10 },
  overPhoto: { position: "absolute", top: 0, width: "100%", justifyContent: "flex-end", padding: 6 },
  overRowPhoto: { width: ROW_PHOTO, height: "100%" },
  besideHeart: { marginRight: TOUCH_TARGET - 10 },
  sold: { position: "absolute", top: 8, left: 8 },
  heart: { position: "absolute", top: 0, right: 0 },
  heartOnPhoto: { top: 6, right: 6 },
});
