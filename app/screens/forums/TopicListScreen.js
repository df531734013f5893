import { forumOf } from "@tarim-agi/rules/forums";

import ForumFrame from "./ForumFrame";
import Topics from "./Topics";
import { usePageTitle } from "../../hooks/useNavigationActions";
import { FORUMS } from "../../text/forums";
import MissingScreen from "../MissingScreen";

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
