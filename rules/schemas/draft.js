import { AD_LIMITS, DRAFT_LIMITS } from "../limits.js";
import { photosField } from "./fields.js";
import { mixed, number, object, string } from "./yup.js";

const isPlainObject = (value) => typeof value === "object" && !Array.isArray(value);

/** Sent without `content`, a draft's fields stand beside its `kind` and `revision`. */
function withContent(draft) {
  if (!draft || "content" in draft) return draft;
  const { kind, photos, revision, ...content } = draft;
  return { kind, photos, revision, content };
}

// A draft is unfinished by nature, so its content is kept as it is sent and checked only on publishing.
export const draftSchema = object({
  kind: string().oneOf(["ad", "topic", "reply", "service"]).default("ad"),
  content: mixed(isPlainObject)
    .required()
    .meta({ jsonSchema: { type: "object" } })
    .test({
      name: "size",
      message: "Taslak çok uzun. Kısaltıp yeniden deneyin.",
      skipAbsent: true,
      test: (content) => JSON.stringify(content).length <= DRAFT_LIMITS.contentLength,
    }),
  photos: photosField(AD_LIMITS.photos).default([]),
  revision: number().integer().min(0).max(1_000_000_000).default(0),
}).transform(withContent);
