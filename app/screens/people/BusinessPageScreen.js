import { GAP, GUTTER } from "@tarim-agi/rules/metrics";

import AdCard, { useAdColumns } from "#/components/ads/AdCard";
import { ServiceSummaryCard } from "#/components/experts/ServiceSummary";
import PostCard from "#/components/forums/PostCard";
import Figures from "#/components/ui/Figures";
import PagedList from "#/components/ui/PagedList";
import QueryState, { dataOf } from "#/components/ui/QueryState";
import Screen, { ScrollBody } from "#/components/ui/Screen";
import Segments from "#/components/ui/Segments";
import { VStack } from "#/components/ui/Stacks";
import StateMessage from "#/components/ui/StateMessage";
import TopBar from "#/components/ui/TopBar";
import { useAdList } from "#/hooks/useAds";
import { usePageTitle } from "#/hooks/useNavigationActions";
import { usePostsOf } from "#/hooks/usePostsOf";
import { useProfile } from "#/hooks/useProfile";
import { useServiceList } from "#/hooks/useServices";
import { ACCOUNT } from "#/text/account";
import { BUSINESS_PAGE } from "#/text/businessPage";
import { EXPERT_TITLES } from "#/text/expertTitles";

import BusinessDetails from "./BusinessDetails";
import BusinessHeader from "./BusinessHeader";

/** What each type of profile lists, besides its forum posts. */
const LISTINGS = { farmer: "ads", expert: "services" };
const COUNTS = { ads: "adCount", services: "serviceCount", posts: "postCount" };
const ICONS = { ads: "pricetags-outline", services: "briefcase-outline", posts: "chatbubbles-outline" };

/** The `PagedList` props of the section in view. The others are not fetched. */
function useSection(owner, section) {
  const columns = useAdColumns({ size: "reading" });
  return {
    ads: {
      list: useAdList({ owner }, { enabled: section === "ads" }),
      renderItem: (ad) => <AdCard ad={ad} isRow={columns === 1} />,
      columns,
    },
    services: {
      list: useServiceList({ owner }, { enabled: section === "services" }),
      renderItem: (service) => <ServiceSummaryCard service={service} />,
    },
    posts: {
      list: usePostsOf(owner, { enabled: section === "posts" }),
      renderItem: (post) => <PostCard post={post} />,
    },
  }[section];
}

function Page({ profile, reload, showsPosts, onSection }) {
  const { id, type, followerCount, followingCount } = profile;
  const sections = [LISTINGS[type], "posts"].filter(Boolean);
  const section = showsPosts ? "posts" : sections[0];

  const figures = [
    { label: ACCOUNT.figures.followers, value: followerCount, to: ["Followers", { id }] },
    { label: ACCOUNT.figures.following, value: followingCount, to: ["Following", { id }] },
    { label: ACCOUNT.figures[sections[0]], value: profile[COUNTS[sections[0]]] },
    ...(type === "expert" ? [{ label: BUSINESS_PAGE.solutions, value: profile.solutionCount }] : []),
  ];
  const header = (
    <VStack gap={GUTTER} style={{ paddingBottom: GAP }}>
      <Figures figures={figures} />
      <BusinessDetails profile={profile} reload={reload} />
      <Segments
        kind="underlined"
        options={Object.fromEntries(sections.map((name) => [name, BUSINESS_PAGE.sections[name]]))}
        value={section}
        onChange={onSection}
      />
    </VStack>
  );

  return (
    <PagedList
      {...useSection(id, section)}
      banner={<BusinessHeader profile={profile} />}
      header={header}
      empty={<StateMessage icon={ICONS[section]} {...BUSINESS_PAGE.empty[section]} />}
      onRefresh={reload}
    />
  );
}

export default function BusinessPageScreen({ navigation, route: { params } }) {
  const query = useProfile(params.id);
  const profile = dataOf(query);
  usePageTitle(profile?.displayName);

  return (
    <Screen hasGreenHeader={Boolean(profile)}>
      {profile ? (
        <Page
          profile={profile}
          reload={query.refetch}
          showsPosts={params.bolum === "forum"}
          onSection={(section) => navigation.setParams({ bolum: section === "posts" ? "forum" : undefined })}
        />
      ) : (
        <>
          <TopBar title={EXPERT_TITLES.businessPage} />
          <ScrollBody>
            <QueryState query={query} kind="profile" />
          </ScrollBody>
        </>
      )}
    </Screen>
  );
}
