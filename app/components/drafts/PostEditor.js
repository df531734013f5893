import ProfileStanding from "#/components/trust/ProfileStanding";
import QueryState from "#/components/ui/QueryState";
import Screen, { ScrollBody } from "#/components/ui/Screen";
import TopBar from "#/components/ui/TopBar";
import { useEditorStart } from "#/hooks/useEditorStart";
import { useOwnProfile } from "#/stores/session";

function Placeholder({ title, children }) {
  return (
    <Screen>
      <TopBar size="form" title={title} />
      <ScrollBody size="form">{children}</ScrollBody>
    </Screen>
  );
}

function StartedEditor({ Form, titles, draftId, blank, wasDeleted, ...editor }) {
  const { start, unfinished } = useEditorStart({ ...editor, draftId, blank });
  // What was typed into a post that has since been deleted becomes a new one.
  const postId = wasDeleted ? undefined : editor.postId;
  const title = postId ? titles.edit : titles.new;

  if (start) return <Form title={title} editor={{ ...editor, postId, start, unfinished, wasDeleted }} />;
  return (
    <Placeholder title={title}>
      <QueryState kind={editor.kind} query={editor.source ?? {}} />
    </Placeholder>
  );
}

/**
 * The screen of an editor. It shows `refusal`, or a moderator's decision, before anything is typed.
 * Otherwise it starts `Form` from what `useEditorStart` finds, and its `editor` prop suits `usePostForm`.
 */
export default function PostEditor({ refusal, isWithdrawn, ...props }) {
  const profile = useOwnProfile();
  const { titles, postId, source } = props;
  const bars = postId ? ["suspension"] : ["suspension", "moderator"];
  const isBarred = bars.some((cause) => profile.hiddenCauses.includes(cause));

  if (isBarred || refusal) {
    return (
      <Placeholder title={postId ? titles.edit : titles.new}>
        {isBarred ? <ProfileStanding profile={profile} /> : refusal}
      </Placeholder>
    );
  }
  return (
    <StartedEditor {...props} wasDeleted={Boolean(postId) && (isWithdrawn || source.error?.status === 404)} />
  );
}
