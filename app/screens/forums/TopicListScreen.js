import { forumOf } from "@tarim-agi/rules/forums";

import { usePageTitle } from "#/hooks/useNavigationActions";
import MissingScreen from "#/screens/MissingScreen";
import { FORUMS } from "#/text/forums";

import ForumFrame from "./ForumFrame";
import Topics from "./Topics";

export default function TopicListScreen({ route: { params } }) {
  const forum = forumOf(Number(params.id));
  usePageTitle(forum && FORUMS.name(forum));
  if (!forum) return <MissingScreen />;

  return (
    <ForumFrame forum={forum}>
      <Topics forumId={forum.id} q={params.ara} />
    </ForumFrame>
  );
}
