import { useState } from "react";

import { POSTS } from "../../text/forums";
import Notice from "../ui/Notice";

/** Collapses a post by someone whom the reader blocked, until they ask to see it. */
export default function UnlessBlocked({ post, children }) {
  const [isRevealed, setIsRevealed] = useState(false);
  if (!post.authorBlocked || isRevealed) return children;

  const reveal = { label: POSTS.reveal, onPress: () => setIsRevealed(true) };
  return <Notice tone="muted" icon="eye-off-outline" message={POSTS.blocked} actions={[reveal]} />;
}
