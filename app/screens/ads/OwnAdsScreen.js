import { GAP } from "@tarim-agi/rules/metrics";
import { canPublishAds } from "@tarim-agi/rules/permissions";

import { useAdColumns } from "#/components/ads/AdCard";
import NoPhoneNotice from "#/components/ads/NoPhoneNotice";
import OwnAdCard from "#/components/ads/OwnAdCard";
import OwnAdsSummary from "#/components/ads/OwnAdsSummary";
import DraftCard from "#/components/drafts/DraftCard";
import BarButton from "#/components/ui/BarButton";
import Chip from "#/components/ui/Chip";
import PagedList from "#/components/ui/PagedList";
import Screen, { ScrollBody } from "#/components/ui/Screen";
import { HStack } from "#/components/ui/Stacks";
import StateMessage from "#/components/ui/StateMessage";
import TopBar from "#/components/ui/TopBar";
import { useDraftList } from "#/hooks/useDrafts";
import { useLayout } from "#/hooks/useLayout";
import { useAdActions, useOwnAdCounts, useOwnAdList } from "#/hooks/useOwnAds";
import { useOwnProfile } from "#/stores/session";
import { ADS } from "#/text/ads";
import { DRAFTS } from "#/text/drafts";
import { OWN_ADS } from "#/text/ownAds";

/** Each tab by its name in the web address. */
const AD_GROUPS = {
  yayinda: "active",
  satilan: "sold",
  dolan: "expired",
  gizlenen: "hidden",
  taslaklar: "drafts",
};

function AdsOfStatus({ status, header, empty, onRefresh }) {
  const actions = useAdActions();
  const columns = useAdColumns({ asRows: true });
  return (
    <PagedList
      size="wide"
      list={useOwnAdList(status)}
      resetKey={status}
      renderItem={(ad) => <OwnAdCard ad={ad} actions={actions} />}
      {...{ columns, header, empty, onRefresh }}
    />
  );
}

export default function OwnAdsScreen({ navigation, route }) {
  const { column } = useLayout("wide");
  const isFarmer = canPublishAds(useOwnProfile());
  const drafts = useDraftList("ad").items;
  const summary = useOwnAdCounts();
  const counts = { ...summary.data, drafts: drafts.length };
  const tab = AD_GROUPS[route.params?.durum] ?? "active";

  // Only those with something in them, so that all are in sight on a small phone.
  const tabs = Object.entries(AD_GROUPS).filter(
    ([, name]) => counts[name] > 0 || ["active", tab].includes(name),
  );
  const showsSummary = summary.data && ["active", "expired"].includes(tab);
  const publish =
    isFarmer && tab === "active" ? { label: ADS.publish, icon: "add", to: ["AdEditor"] } : undefined;
  const empty = <StateMessage icon="pricetags-outline" {...OWN_ADS.empty[tab]} action={publish} />;

  return (
    <Screen>
      <TopBar size="wide" title={OWN_ADS.title}>
        {isFarmer && <BarButton icon="add" label={ADS.publish} to={["AdEditor"]} />}
      </TopBar>
      {tabs.length > 1 && (
        <HStack
          wraps
          role="radiogroup"
          aria-label={OWN_ADS.title}
          style={[column, { rowGap: 0, paddingBottom: 4 }]}
        >
          {tabs.map(([durum, name]) => (
            <Chip
              key={name}
              role="radio"
              isSelected={name === tab}
              label={OWN_ADS.tabs[name] + (counts[name] ? ` (${counts[name]})` : "")}
              onPress={() => navigation.setParams({ durum })}
            />
          ))}
        </HStack>
      )}
      {tab === "drafts" ? (
        <ScrollBody size="wide" style={{ gap: GAP }}>
          {drafts.length === 0
            ? empty
            : drafts.map((draft) => (
                <DraftCard
                  key={draft.id}
                  draft={draft}
                  note={draft.content.adId && DRAFTS.ofEdit}
                  to={["AdEditor", { taslak: draft.id }]}
                />
              ))}
        </ScrollBody>
      ) : (
        <AdsOfStatus
          status={tab}
          empty={empty}
          onRefresh={summary.refetch}
          header={
            showsSummary && (
              <>
                {counts.active > 0 && <NoPhoneNotice style={{ marginVertical: 4 }} />}
                <OwnAdsSummary counts={counts} isFarmer={isFarmer} />
              </>
            )
          }
        />
      )}
    </Screen>
  );
}
