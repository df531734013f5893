import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect } from "react";

import Notice from "#/components/ui/Notice";
import { askToDiscardDraft } from "#/hooks/useDrafts";
import { DRAFTS } from "#/text/drafts";

const POST_SCREENS = { ad: "AdDetail", service: "ServiceDetail", topic: "TopicDetail" };

/** What an editor's user should know of their draft. It also keeps the draft's id in the address, for a reload. */
export default function DraftNotices({ editor: { kind, unfinished, wasDeleted }, draft: { stored } }) {
  const navigation = useNavigation();
  const editorScreen = useRoute().name;

  const id = stored?.id;
  useEffect(() => {
    if (id) navigation.setParams({ taslak: id });
  }, [id, navigation]);

  return (
    <>
      {unfinished && !stored && (
        <Notice
          tone="warning"
          icon="document-text-outline"
          message={DRAFTS.unfinished(unfinished.content.title || DRAFTS.untitled)}
          actions={[
            {
              label: DRAFTS.resume,
              onPress: () => navigation.replace(editorScreen, { taslak: unfinished.id }),
            },
            { label: DRAFTS.discard, onPress: () => askToDiscardDraft(unfinished.id) },
          ]}
        />
      )}
      {wasDeleted && <Notice tone="warning" message={DRAFTS.wasDeleted[kind]} />}
      {stored?.publishedId && (
        <Notice
          tone="warning"
          message={DRAFTS.wasPublished}
          actions={[{ label: DRAFTS.seePublished, to: [POST_SCREENS[kind], { id: stored.publishedId }] }]}
        />
      )}
    </>
  );
}
