import { TYPE_NAMES } from "@tarim-agi/rules/wording";

import FollowButton from "#/components/people/FollowButton";
import PersonSummary from "#/components/people/PersonSummary";
import PlaceLine from "#/components/places/PlaceLine";
import Button from "#/components/ui/Button";
import Notice from "#/components/ui/Notice";
import Sheet from "#/components/ui/Sheet";
import Text from "#/components/ui/Text";
import { useProfile } from "#/hooks/useProfile";
import { EXPLORE } from "#/text/explore";

/** A first look at someone on the map. What the pin knows shows at once, and the rest when it comes. */
export default function PersonSheet({ person, from, onClose }) {
  const { data: page, error } = useProfile(person.id);
  const isGone = error?.status === 404;

  const buttons = (
    <>
      <Button label={EXPLORE.openPage} to={["BusinessPage", { id: person.id }]} />
      <FollowButton profileId={person.id} />
    </>
  );
  return (
    <Sheet title={TYPE_NAMES[person.type]} footer={!isGone && buttons} onClose={onClose}>
      {isGone ? (
        <Notice tone="warning" message={error.message} />
      ) : (
        <>
          <PersonSummary person={person} from={from}>
            <PlaceLine place={person} />
          </PersonSummary>
          {page?.description && (
            <Text tone="muted" numberOfLines={4}>
              {page.description}
            </Text>
          )}
        </>
      )}
    </Sheet>
  );
}
