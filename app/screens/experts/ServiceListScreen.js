import { canOfferServices } from "@tarim-agi/rules/permissions";
import { useState } from "react";

import DirectoryCard from "#/components/experts/DirectoryCard";
import InboxBell from "#/components/inbox/InboxBell";
import LocationBanner from "#/components/places/LocationBanner";
import Button from "#/components/ui/Button";
import FloatingButton, { FLOATING_CLEARANCE } from "#/components/ui/FloatingButton";
import IconButton from "#/components/ui/IconButton";
import PagedList from "#/components/ui/PagedList";
import Screen from "#/components/ui/Screen";
import SearchField from "#/components/ui/SearchField";
import { FLEX, HStack, VStack } from "#/components/ui/Stacks";
import StateMessage from "#/components/ui/StateMessage";
import TopBar from "#/components/ui/TopBar";
import { useLayout } from "#/hooks/useLayout";
import { useDirectory } from "#/hooks/useServices";
import { useViewerPoint } from "#/hooks/useViewerPoint";
import { useOwnProfile } from "#/stores/session";
import { EXPERT_TITLES } from "#/text/expertTitles";
import { SERVICES } from "#/text/services";

import { QuickChips, SetFilterChips } from "./DirectoryChips";
import { filtersFrom, NO_FILTERS, paramsFor } from "./directoryFilters";
import DirectorySheet from "./DirectorySheet";

const NARROWEST_CARD = 340;

/** An empty result, with a way to loosen each filter that narrows it. */
function NoServices({ filters, onChange }) {
  const narrowing = [
    "availableNow",
    filters.district ? "district" : "province",
    "verified",
    "category",
  ].filter((name) => filters[name]);
  const ask = { label: SERVICES.askInForum, to: ["TopicEditor"] };
  if (narrowing.length === 0 && !filters.q)
    return <StateMessage icon="ribbon-outline" {...SERVICES.none} action={ask} />;

  return (
    <StateMessage icon="search-outline" {...SERVICES.noMatch}>
      <VStack gap={8} style={{ alignSelf: "stretch", marginTop: 12 }}>
        {narrowing.map((name) => (
          <Button
            key={name}
            kind="soft"
            label={SERVICES.widen[name]}
            onPress={() => onChange({ [name]: null })}
          />
        ))}
        {filters.q && (
          <Button kind="soft" label={SERVICES.widen.people} to={["PeopleSearch", { ara: filters.q }]} />
        )}
        <Button kind="plain" label={SERVICES.widen.all} onPress={() => onChange(NO_FILTERS)} />
      </VStack>
    </StateMessage>
  );
}

export default function ServiceListScreen({ navigation, route }) {
  const { column, contentWidth, fontScale } = useLayout("wide");
  const viewer = useOwnProfile();
  const isExpert = canOfferServices(viewer);
  const [isFiltering, setIsFiltering] = useState(false);
  const { point, near } = useViewerPoint();
  const filters = filtersFrom(route.params);
  const change = (changes) => navigation.setParams(paramsFor({ ...filters, ...changes }));
  const list = useDirectory({ ...filters, near });

  return (
    <Screen>
      <TopBar isTab size="wide" title={EXPERT_TITLES.services}>
        <IconButton icon="people-outline" label={EXPERT_TITLES.peopleSearch} to={["PeopleSearch"]} />
        <InboxBell />
      </TopBar>
      <HStack style={[column, { paddingBottom: 6 }]}>
        <SearchField
          label={SERVICES.search}
          value={filters.q}
          onChange={(q) => change({ q })}
          style={FLEX.share}
        />
        <IconButton
          kind="filled"
          icon="options-outline"
          label={SERVICES.filters.title}
          onPress={() => setIsFiltering(true)}
        />
      </HStack>
      <PagedList
        size="wide"
        list={list}
        columns={Math.max(1, Math.floor(contentWidth / (NARROWEST_CARD * fontScale)))}
        renderItem={({ services }) => (
          <DirectoryCard
            services={services}
            from={point}
            districtId={filters.district ?? viewer?.districtId}
          />
        )}
        header={
          <VStack gap={2} style={{ paddingBottom: 6 }}>
            <QuickChips filters={filters} onChange={change} />
            <SetFilterChips filters={filters} onChange={change} />
            <LocationBanner />
          </VStack>
        }
        empty={<NoServices filters={filters} onChange={change} />}
        resetKey={JSON.stringify(filters)}
        clearance={isExpert ? FLOATING_CLEARANCE : 0}
      />
      {isExpert && <FloatingButton label={EXPERT_TITLES.newService} to={["ServiceEditor"]} />}
      {isFiltering && (
        <DirectorySheet filters={filters} onApply={change} onClose={() => setIsFiltering(false)} />
      )}
    </Screen>
  );
}
