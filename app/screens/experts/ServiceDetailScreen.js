import { categoryOf } from "@tarim-agi/rules/categories";
import { GAP, GUTTER } from "@tarim-agi/rules/metrics";
import {
  CATEGORY_ICONS,
  OTHER_SERVICES_SHOWN,
  SERVICE_WORDING as TEXT,
  serviceFacts,
} from "@tarim-agi/rules/serviceWording";
import { StyleSheet } from "react-native";

import ExpertCard from "#/components/experts/ExpertCard";
import ServiceCauses from "#/components/experts/ServiceCauses";
import ServiceControls from "#/components/experts/ServiceControls";
import { ServiceSummaryCard } from "#/components/experts/ServiceSummary";
import Unreachable from "#/components/experts/Unreachable";
import ContactButtons from "#/components/people/ContactButtons";
import ReportButton from "#/components/trust/ReportButton";
import SafetyNote from "#/components/trust/SafetyNote";
import Fact from "#/components/ui/Fact";
import IconButton from "#/components/ui/IconButton";
import IconTile from "#/components/ui/IconTile";
import Notice from "#/components/ui/Notice";
import Panel from "#/components/ui/Panel";
import { Passage } from "#/components/ui/Passages";
import QueryState, { dataOf } from "#/components/ui/QueryState";
import Screen, { Footer, ScrollBody } from "#/components/ui/Screen";
import { HStack, VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import TopBar from "#/components/ui/TopBar";
import VisitStats from "#/components/ui/VisitStats";
import InvitationToApply from "#/components/verification/InvitationToApply";
import { useLayout } from "#/hooks/useLayout";
import { useGoBack, usePageTitle } from "#/hooks/useNavigationActions";
import { useService, useServiceContact, useServiceList } from "#/hooks/useServices";
import { useShare } from "#/hooks/useShare";
import { useViewerPoint } from "#/hooks/useViewerPoint";
import { useOwnProfile } from "#/stores/session";
import { COMMON } from "#/text/common";
import { EXPERT_TITLES } from "#/text/expertTitles";
import { OWN_SERVICES, SERVICES } from "#/text/services";

function Heading({ service }) {
  return (
    <>
      <HStack gap={GAP} style={styles.columns}>
        <IconTile icon={CATEGORY_ICONS[service.categoryId]} size={56} />
        <VStack gap={2} fills>
          <Text variant="small" weight="semibold" tone="primary">
            {categoryOf(service.categoryId).name}
          </Text>
          <Text variant="headline" heading={1} selectable>
            {service.title}
          </Text>
        </VStack>
      </HStack>
      {service.stats && <VisitStats stats={service.stats} />}
      {service.status === "paused" && (
        <Notice tone="warning" icon="pause-circle" message={OWN_SERVICES.paused} />
      )}
      <ServiceCauses service={service} />
    </>
  );
}

function Terms({ service }) {
  return (
    <>
      <Panel>
        {serviceFacts(service).map((fact) => (
          <Fact key={fact.label} {...fact} />
        ))}
      </Panel>
      <Passage title={TEXT.description} text={service.description} />
    </>
  );
}

function OtherServices({ service }) {
  const others = useServiceList({ owner: service.ownerId }).items?.filter(({ id }) => id !== service.id);
  if (!others?.length) return null;
  return (
    <VStack>
      <Text weight="bold" heading={2}>
        {TEXT.others}
      </Text>
      {others.slice(0, OTHER_SERVICES_SHOWN).map((other) => (
        <ServiceSummaryCard key={other.id} service={other} />
      ))}
    </VStack>
  );
}

/** For a reader, what to know before calling; for the owner, what would bring more calls. */
function Advice({ isOwn, hasPhone }) {
  if (hasPhone) return isOwn ? <InvitationToApply /> : <SafetyNote />;
  return isOwn ? <Unreachable /> : <Notice tone="muted" message={TEXT.noPhone} />;
}

function ServicePage({ service }) {
  const { id, owner, status } = service;
  const { isWide } = useLayout();
  const { point } = useViewerPoint();
  const share = useShare();
  const goBack = useGoBack();
  const viewer = useOwnProfile();
  const isOwn = viewer?.id === owner.id;
  const contact = useServiceContact(service);

  const expert = <ExpertCard expert={owner} from={isOwn ? null : point} />;
  const note = <Advice isOwn={isOwn} hasPhone={isOwn ? Boolean(viewer.phone) : owner.hasPhone} />;
  const actions = isOwn ? (
    <ServiceControls service={service} onRemoved={goBack} />
  ) : (
    owner.hasPhone && (
      <HStack gap={GAP}>
        <ContactButtons {...contact} />
      </HStack>
    )
  );

  return (
    <>
      <TopBar size="wide">
        {status === "active" && (
          <IconButton
            icon="share-social-outline"
            label={COMMON.share}
            onPress={() => share({ text: SERVICES.shareText(service), path: `/hizmet/${id}` })}
          />
        )}
        <ReportButton targetType="service" targetId={id} ownerId={owner.id} />
      </TopBar>
      <ScrollBody size="wide">
        <HStack gap={32} style={styles.columns}>
          <VStack gap={GUTTER} fills>
            <Heading service={service} />
            {!isWide && expert}
            <Terms service={service} />
            {!isWide && note}
            <OtherServices service={service} />
          </VStack>
          {isWide && (
            <VStack gap={GUTTER} style={styles.aside}>
              {expert}
              {actions}
              {note}
            </VStack>
          )}
        </HStack>
      </ScrollBody>
      {!isWide && actions && <Footer>{actions}</Footer>}
    </>
  );
}

export default function ServiceDetailScreen({ route }) {
  const query = useService(route.params.id);
  const service = dataOf(query);
  usePageTitle(service?.title);

  return (
    <Screen>
      {service ? (
        <ServicePage service={service} />
      ) : (
        <>
          <TopBar title={EXPERT_TITLES.service} />
          <ScrollBody>
            <QueryState query={query} kind="service" />
          </ScrollBody>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: "flex-start" },
  aside: { width: "38%", minWidth: 300 },
});
