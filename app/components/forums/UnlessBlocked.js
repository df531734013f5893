import { useState } from "react";

import Notice from "#/components/ui/Notice";
import { POSTS } from "#/text/forums";

/** Collapses a post by someone whom the reader blocked, until they ask to see it. */
export default function UnlessBlocked({ post, children }) {
  const [isRevealed, setIsRevealed] = useState(false);
  if (!post.authorBlocked || isRevealed) return children;

  const reveal = { label: POSTS.reveal, onPress: () => setIsRevealed(true) };
  return <Notice tone="muted" icon="eye-off-outline" message={POSTS.blocked} actions={[reveal]} />;
}
