import { longDate } from "@tarim-agi/rules/dates";
import { RADIUS, TOUCH_TARGET } from "@tarim-agi/rules/metrics";
import { badgeLabel } from "@tarim-agi/rules/wording";
import { useState } from "react";
import { StyleSheet } from "react-native";

import Fact from "#/components/ui/Fact";
import Notice from "#/components/ui/Notice";
import QueryState, { dataOf } from "#/components/ui/QueryState";
import Sheet from "#/components/ui/Sheet";
import { RowsSkeleton } from "#/components/ui/Skeleton";
import { VStack } from "#/components/ui/Stacks";
import Tag from "#/components/ui/Tag";
import Text from "#/components/ui/Text";
import Touchable from "#/components/ui/Touchable";
import { useProfile } from "#/hooks/useProfile";
import { BADGE, PEOPLE } from "#/text/people";

function Explanation({ profile: { badge, displayName } }) {
  if (!badge) return <Notice tone="warning" message={BADGE.gone} />;
  return (
    <>
      <Text tone="muted">{BADGE.checked}</Text>
      <VStack>
        <Fact icon="school-outline" label={BADGE.profession} value={badge.profession} />
        <Fact icon="calendar-outline" label={BADGE.date} value={longDate(badge.verifiedAt)} />
        {badge.name !== displayName && (
          <Fact icon="person-outline" tone="warning" label={BADGE.nameThen} value={badge.name} />
        )}
      </VStack>
      <Notice tone="muted" message={BADGE.limits} />
    </>
  );
}

function BadgeSheet({ profileId, onClose }) {
  const query = useProfile(profileId);
  const profile = dataOf(query);
  return (
    <Sheet title={BADGE.title} onClose={onClose}>
      {profile ? (
        <Explanation profile={profile} />
      ) : (
        <QueryState query={query} skeleton={<RowsSkeleton count={2} />} />
      )}
    </Sheet>
  );
}

/** The badge, which on a tap says what was checked and when. Inside a link, use `VerifiedTag`. */
export default function BadgeButton({ person, showsProfession, style }) {
  const [isOpen, setIsOpen] = useState(false);
  if (!person.verified) return null;
  const label = showsProfession ? badgeLabel(person) : PEOPLE.verified;
  // The explanation comes from the page, which a hidden profile does not have.
  if (person.isHidden) return <Tag icon="shield-checkmark" label={label} style={style} />;

  return (
    <>
      <Touchable
        aria-label={BADGE.explain(label)}
        onPress={() => setIsOpen(true)}
        style={[styles.target, style]}
      >
        <Tag icon="shield-checkmark" endIcon="chevron-forward" label={label} />
      </Touchable>
      {isOpen && <BadgeSheet profileId={person.id} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // As tall as a thumb needs, while it takes only the tag's room.
  target: {
    minHeight: TOUCH_TARGET,
    maxWidth: "100%",
    alignSelf: "flex-start",
    justifyContent: "center",
    marginVertical: -11,
    paddingVertical: 11,
    borderRadius: RADIUS.chip,
  },
});
