import { forumOf } from "@tarim-agi/rules/forums";

import { blocksToText } from "#server/forums/blocks.js";
import { readTopic } from "#server/forums/reading.js";
import { notFound } from "#server/platform/errors.js";

import { redact } from "./redaction.js";

const forumTitle = (id) => `${forumOf(id).name} forumu`;

export function forumPage(id) {
  if (!forumOf(id)) throw notFound();
  return { path: `/forum/${id}`, title: forumTitle(id) };
}

export async function topicPage(context, id) {
  const topic = await readTopic(context, null, id);
  // The app still shows the replies beneath what is left of it.
  if (topic.erased || topic.withdrawn) throw notFound();

  const { title, text, author } = redact({
    title: topic.title,
    text: blocksToText(topic.blocks),
    author: topic.author,
  });
  return {
    path: `/konu/${id}`,
    title,
    description: `${forumTitle(topic.forumId)} · ${text}`,
    imageUrl: topic.photos[0],
    structuredData: (origin) => ({
      "@type": "DiscussionForumPosting",
      headline: title,
      text,
      image: topic.photos.map((url) => origin + url),
      author: author ? { "@type": "Person", name: author.displayName } : undefined,
      datePublished: topic.createdAt,
      dateModified: topic.editedAt ?? undefined,
      commentCount: topic.replyCount,
    }),
  };
}
