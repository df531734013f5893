import { AD_LIMITS, DRAFT_LIMITS } from "../limits.js";
import { photosField, uploadField } from "./fields.js";
import { array, mixed, number, object, string } from "./yup.js";

const isPlainObject = (value) => typeof value === "object" && !Array.isArray(value);

/** Sent without `content`, a draft's fields stand beside its `kind` and `revision`. */
function withContent(draft) {
  if (!draft || "content" in draft) return draft;
  const { kind, photos, revision, ...content } = draft;
  return { kind, photos, revision, content };
}

export const revisionField = () => number().integer().min(0).max(1_000_000_000);

// Devices name files and writers with these.
const nameField = () =>
  string()
    .matches(/^\w[\w.:-]{0,63}$/)
    .required();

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
  photoSlots: array(object({ key: nameField(), url: uploadField().nullable() }).required()).max(
    AD_LIMITS.photos,
  ),
  revision: revisionField().default(0),
  changes: array(object({ writer: nameField(), count: revisionField().required() }).required()).max(
    DRAFT_LIMITS.writers,
  ),
  device: string().oneOf(["phone", "computer"]),
}).transform(withContent);

export const discardQuery = object({ revision: revisionField() });
