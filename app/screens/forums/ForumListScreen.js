import { forumsFor } from "@tarim-agi/rules/forums";
import { searchTerms, wordsOf } from "@tarim-agi/rules/text";
import { View } from "react-native";

import ForumRows from "#/components/forums/ForumRows";
import LatestTopics from "#/components/forums/LatestTopics";
import ActionRow, { RowGroup } from "#/components/ui/ActionRow";
import { FLOATING_CLEARANCE } from "#/components/ui/FloatingButton";
import { ScrollBody } from "#/components/ui/Screen";
import Segments from "#/components/ui/Segments";
import { useDraftList } from "#/hooks/useDrafts";
import { useOwnProfile } from "#/stores/session";
import { FORUM_DRAFTS, FORUMS } from "#/text/forums";

import ForumFrame from "./ForumFrame";
import Topics from "./Topics";

const REGIONAL = "bolgesel";

function forumsNamed(q, forums) {
  const terms = searchTerms(q);
  const has = (words, { word, isPrefix }) =>
    words.some((candidate) => (isPrefix ? candidate.startsWith(word) : candidate === word));
  return forums.filter(({ name }) => terms.length > 0 && terms.every((term) => has(wordsOf(name), term)));
}

function SearchResults({ q, forums }) {
  const named = forumsNamed(q, forums);
  const header = named.length > 0 && (
    <View style={{ paddingTop: 4, paddingBottom: 8 }}>
      <ForumRows forums={named} />
    </View>
  );
  return <Topics q={q} header={header} />;
}

function DraftsRow() {
  const { length } = useDraftList("topic", "reply").items;
  if (length === 0) return null;
  return (
    <RowGroup>
      <ActionRow icon="document-text-outline" label={FORUM_DRAFTS.row} value={length} to={["ForumDrafts"]} />
    </RowGroup>
  );
}

export default function ForumListScreen({ navigation, route: { params = {} } }) {
  const forums = forumsFor(useOwnProfile()?.provinceId);
  const scope = params.tur === REGIONAL ? "regional" : "general";
  const showScope = (chosen) => navigation.setParams({ tur: chosen === "regional" ? REGIONAL : undefined });

  return (
    <ForumFrame>
      {params.ara ? (
        <SearchResults q={params.ara} forums={forums} />
      ) : (
        <ScrollBody style={{ gap: 12, marginBottom: FLOATING_CLEARANCE }}>
          <DraftsRow />
          <LatestTopics />
          <Segments options={FORUMS.scopes} value={scope} onChange={showScope} />
          <ForumRows forums={forums.filter((forum) => forum.scope === scope)} />
        </ScrollBody>
      )}
    </ForumFrame>
  );
}
