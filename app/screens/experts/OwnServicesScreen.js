import { canOfferServices } from "@tarim-agi/rules/permissions";

import DraftCard from "#/components/drafts/DraftCard";
import OwnServiceCard from "#/components/experts/OwnServiceCard";
import BarButton from "#/components/ui/BarButton";
import PagedList from "#/components/ui/PagedList";
import Screen from "#/components/ui/Screen";
import { VStack } from "#/components/ui/Stacks";
import StateMessage from "#/components/ui/StateMessage";
import Text from "#/components/ui/Text";
import TopBar from "#/components/ui/TopBar";
import { useDraftList } from "#/hooks/useDrafts";
import { useOwnServices } from "#/hooks/useServices";
import { useOwnProfile } from "#/stores/session";
import { DRAFTS } from "#/text/drafts";
import { EXPERT_TITLES } from "#/text/expertTitles";
import { OWN_SERVICES } from "#/text/services";

const ADD = { icon: "add", label: EXPERT_TITLES.newService, to: ["ServiceEditor"] };

export default function OwnServicesScreen() {
  const isExpert = canOfferServices(useOwnProfile());
  const list = useOwnServices();
  const drafts = useDraftList("service").items;

  const header = (
    <VStack style={{ paddingVertical: 4 }}>
      {drafts.map((draft) => (
        <DraftCard
          key={draft.id}
          draft={draft}
          note={draft.content.serviceId ? DRAFTS.ofEdit : OWN_SERVICES.draft}
          to={["ServiceEditor", { taslak: draft.id }]}
        />
      ))}
      {list.items?.length > 0 && (
        <Text variant="small" tone="muted">
          {OWN_SERVICES.placesUsed(list.items.length)}
        </Text>
      )}
    </VStack>
  );

  return (
    <Screen>
      <TopBar title={EXPERT_TITLES.ownServices}>
        {isExpert && <BarButton {...ADD} label={OWN_SERVICES.add} aria-label={ADD.label} />}
      </TopBar>
      <PagedList
        list={list}
        header={header}
        renderItem={(service) => <OwnServiceCard service={service} />}
        empty={<StateMessage icon="briefcase-outline" {...OWN_SERVICES.empty} action={ADD} />}
      />
    </Screen>
  );
}
