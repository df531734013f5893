import { categoryOf } from "@tarim-agi/rules/categories";
import { comesTo } from "@tarim-agi/rules/serviceArea";
import { memo, useState } from "react";

import ContactButtons from "#/components/people/ContactButtons";
import PersonLink from "#/components/people/PersonLink";
import PersonSummary from "#/components/people/PersonSummary";
import PlaceLine from "#/components/places/PlaceLine";
import Button from "#/components/ui/Button";
import Icon from "#/components/ui/Icon";
import Panel from "#/components/ui/Panel";
import { HStack, VStack } from "#/components/ui/Stacks";
import Tag from "#/components/ui/Tag";
import Text from "#/components/ui/Text";
import Touchable from "#/components/ui/Touchable";
import { useServiceContact } from "#/hooks/useServices";
import { useOwnProfile } from "#/stores/session";
import { SERVICES } from "#/text/services";
import { themedStyles } from "#/theme/ThemeProvider";

import AvailabilityTags from "./AvailabilityTags";

const SHOWN_AT_FIRST = 3;

function ServiceRow({ service: { id, title, categoryId, priceNote }, tag }) {
  const styles = useStyles();
  return (
    <Touchable to={["ServiceDetail", { id }]} style={styles.service}>
      <VStack gap={2} fills>
        <Text weight="semibold">{title}</Text>
        <Text variant="small" tone="muted">
          {[categoryOf(categoryId).name, priceNote].filter(Boolean).join(" · ")}
        </Text>
        {tag}
      </VStack>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}

/**
 * An expert's `services` under one heading. With `from`, a point, it tells how far away they are, and
 * with `districtId` which of the services come there.
 */
function DirectoryCard({ services, from, districtId }) {
  const styles = useStyles();
  const viewer = useOwnProfile();
  const [showsAll, setShowsAll] = useState(false);
  const contact = useServiceContact(services[0]);
  const { owner } = services[0];
  const isOwn = viewer?.id === owner.id;
  const shown =
    showsAll || services.length <= SHOWN_AT_FIRST + 1 ? services : services.slice(0, SHOWN_AT_FIRST);

  const comes = (service) => Boolean(districtId) && !isOwn && comesTo(service, districtId);
  const allCome = services.every(comes);
  const comesTag = districtId && (
    <Tag
      icon="car"
      tone="muted"
      label={districtId === viewer?.districtId ? SERVICES.comesHome : SERVICES.comesTo(districtId)}
    />
  );

  return (
    <Panel role="article" aria-label={owner.displayName} style={styles.card}>
      <PersonLink person={owner}>
        <PersonSummary person={owner} from={from} />
      </PersonLink>
      <HStack wraps style={styles.reach}>
        <VStack gap={6} style={styles.whereAndWhen}>
          <HStack wraps gap={4}>
            <AvailabilityTags expert={owner} />
            {allCome && comesTag}
          </HStack>
          <PlaceLine place={owner} />
        </VStack>
        {!isOwn && <ContactButtons isCompact {...contact} />}
      </HStack>
      {shown.map((service) => (
        <ServiceRow key={service.id} service={service} tag={!allCome && comes(service) && comesTag} />
      ))}
      {shown.length < services.length && (
        <Button
          isSmall
          kind="plain"
          label={SERVICES.showMore(services.length - shown.length)}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Panel>
  );
}

export default memo(DirectoryCard);

const useStyles = themedStyles((colors, { isCramped }) => ({
  card: { flexGrow: 1, gap: 0, paddingBottom: 4 },
  reach: { paddingTop: 8, paddingBottom: 12 },
  whereAndWhen: { flexGrow: 1, flexBasis: isCramped ? "100%" : 0, minWidth: 0 },
  service: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
