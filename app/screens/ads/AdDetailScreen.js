import { daysUntil } from "@tarim-agi/rules/dates";
import { GUTTER, RADIUS } from "@tarim-agi/rules/metrics";
import { useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AdCover from "#/components/ads/AdCover";
import { AdDescription, AdOverview } from "#/components/ads/AdOverview";
import FavouriteButton from "#/components/ads/FavouriteButton";
import NoPhoneNotice from "#/components/ads/NoPhoneNotice";
import OtherAds from "#/components/ads/OtherAds";
import SellerCard from "#/components/ads/SellerCard";
import PhotoPager from "#/components/photos/PhotoPager";
import HiddenCauses from "#/components/trust/HiddenCauses";
import ReportButton from "#/components/trust/ReportButton";
import SafetyNote from "#/components/trust/SafetyNote";
import IconButton from "#/components/ui/IconButton";
import Notice from "#/components/ui/Notice";
import QueryState, { dataOf } from "#/components/ui/QueryState";
import Screen, { Footer, ScrollBody } from "#/components/ui/Screen";
import { Bone, Loading } from "#/components/ui/Skeleton";
import { HStack, VStack } from "#/components/ui/Stacks";
import TopBar from "#/components/ui/TopBar";
import VisitStats from "#/components/ui/VisitStats";
import { useAd } from "#/hooks/useAds";
import { useLayout } from "#/hooks/useLayout";
import { usePageTitle } from "#/hooks/useNavigationActions";
import { useShare } from "#/hooks/useShare";
import { useViewerPoint } from "#/hooks/useViewerPoint";
import { useOwnProfile } from "#/stores/session";
import { ADS, sharingOf } from "#/text/ads";
import { COMMON } from "#/text/common";
import { OWN_ADS } from "#/text/ownAds";
import { themedStyles } from "#/theme/ThemeProvider";

import { BuyerActions, OwnerActions } from "./AdActions";

// Before any text can pass beneath its buttons, also on an ad without photos.
const BAR_TURNS_SOLID_AT = 64;

const BAR_HEIGHT = 64;
const DRAWING_HEIGHT = 104;

const skeleton = (
  <Loading>
    <Bone height={240} />
    <Bone width="70%" height={24} />
    <Bone width="40%" height={32} />
    <Bone height={100} />
  </Loading>
);

function Standing({ ad, isOwn }) {
  if (ad.status === "sold")
    return <Notice tone="warning" icon="checkmark-done" title={ADS.detail.soldNotice} />;
  if (ad.status === "hidden") return <HiddenCauses item={ad} wording={OWN_ADS.causes} />;
  if (isOwn) {
    return (
      <>
        {ad.expiresAt && <Notice icon="time-outline" message={OWN_ADS.listedFor(daysUntil(ad.expiresAt))} />}
        <NoPhoneNotice />
        {ad.stats && <VisitStats stats={ad.stats} />}
      </>
    );
  }
  return !ad.owner.hasPhone && <Notice tone="muted" message={ADS.detail.noPhone} />;
}

/** The drawing of an ad without photos, clear of the buttons above it and the sheet below. */
function BlankHeader({ ad }) {
  const top = useSafeAreaInsets().top + BAR_HEIGHT;
  const bottom = RADIUS.sheet + GUTTER;
  return <AdCover ad={ad} style={{ height: top + DRAWING_HEIGHT + bottom }} drawingStyle={{ top, bottom }} />;
}

function AdPage({ ad, reload }) {
  const styles = useStyles();
  const { isWide } = useLayout();
  const { point } = useViewerPoint();
  const share = useShare();
  const isOwn = useOwnProfile()?.id === ad.ownerId;
  const [isScrolled, setIsScrolled] = useState(false);
  const hasPhotos = ad.photos.length > 0;

  const bar = (
    <TopBar size="wide" style={!isWide && [styles.barOnPhoto, isScrolled && styles.barOnText]}>
      {ad.status !== "hidden" && (
        <IconButton icon="share-social-outline" label={COMMON.share} onPress={() => share(sharingOf(ad))} />
      )}
      <FavouriteButton ad={ad} />
      <ReportButton targetType="ad" targetId={ad.id} ownerId={ad.ownerId} />
    </TopBar>
  );
  const overview = (
    <>
      <Standing ad={ad} isOwn={isOwn} />
      <AdOverview ad={ad} from={isOwn ? null : point} />
      <SellerCard seller={ad.owner} />
    </>
  );
  const safety = !isOwn && ad.status === "active" && <SafetyNote />;
  const canContact = ad.status === "active" && ad.owner.hasPhone;
  const actions = isOwn ? <OwnerActions ad={ad} /> : canContact && <BuyerActions ad={ad} reload={reload} />;

  if (isWide) {
    return (
      <>
        {bar}
        <ScrollBody size="wide">
          <HStack gap={32} style={styles.columns}>
            <VStack gap={24} style={styles.leftColumn}>
              {hasPhotos ? (
                <PhotoPager urls={ad.photos} style={styles.widePager} />
              ) : (
                <AdCover ad={ad} style={styles.wideBlank} />
              )}
              <AdDescription ad={ad} />
            </VStack>
            <VStack gap={GUTTER} fills>
              {overview}
              {actions}
              {safety}
            </VStack>
          </HStack>
          <OtherAds ad={ad} />
        </ScrollBody>
      </>
    );
  }

  return (
    <>
      {bar}
      <ScrollBody
        header={
          hasPhotos ? (
            <PhotoPager urls={ad.photos} counterInset={GUTTER + RADIUS.sheet} style={styles.pager} />
          ) : (
            <BlankHeader ad={ad} />
          )
        }
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > BAR_TURNS_SOLID_AT)}
        style={styles.sheet}
      >
        {overview}
        <AdDescription ad={ad} />
        {safety}
        <OtherAds ad={ad} />
      </ScrollBody>
      {actions && <Footer>{actions}</Footer>}
    </>
  );
}

export default function AdDetailScreen({ route }) {
  const query = useAd(route.params.id);
  const ad = dataOf(query);
  usePageTitle(ad?.title);

  return (
    <Screen>
      {ad ? (
        <AdPage ad={ad} reload={query.refetch} />
      ) : (
        <>
          <TopBar title={ADS.detail.title} />
          <ScrollBody>
            <QueryState query={query} skeleton={skeleton} />
          </ScrollBody>
        </>
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  barOnPhoto: { position: "absolute", top: 0, zIndex: 1 },
  barOnText: { backgroundColor: colors.page, boxShadow: colors.shadow, pointerEvents: "auto" },
  pager: { width: "100%", aspectRatio: 1.1, maxHeight: 440 },
  sheet: {
    marginTop: -RADIUS.sheet,
    paddingTop: GUTTER,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.page,
  },
  columns: { alignItems: "flex-start" },
  leftColumn: { flex: 1.3 },
  wideBlank: { aspectRatio: 2.2, borderRadius: RADIUS.sheet },
  widePager: { aspectRatio: 4 / 3, borderRadius: RADIUS.sheet },
}));
