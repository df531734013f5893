import { useNavigation, useRoute } from "@react-navigation/native";

import Notice from "#/components/ui/Notice";
import { askToDiscardDraft } from "#/hooks/useDrafts";
import { DRAFTS } from "#/text/drafts";

/** Offers, in an editor that nothing has been typed into yet, to carry on with an earlier draft. */
export default function UnfinishedDraft({ draft: { id, content } }) {
  const navigation = useNavigation();
  const editor = useRoute().name;

  return (
    <Notice
      tone="warning"
      icon="document-text-outline"
      message={DRAFTS.unfinished(content.title || DRAFTS.untitled)}
      actions={[
        { label: DRAFTS.resume, onPress: () => navigation.replace(editor, { taslak: id }) },
        { label: DRAFTS.discard, onPress: () => askToDiscardDraft(id) },
      ]}
    />
  );
}
