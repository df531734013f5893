import multipart from "@fastify/multipart";
import { PHOTO_LIMITS } from "@tarim-agi/rules/limits";
import { idParams } from "@tarim-agi/rules/schemas/query";
import { number, object, string } from "@tarim-agi/rules/schemas/yup";
import { HOUR } from "@tarim-agi/rules/time";

import { fileMissing, notFound } from "#server/platform/errors.js";
import { arrayOf, record, text } from "#server/platform/http/shapes.js";

import { createPhotoAccess, documentFileFor } from "./access.js";
import { prepareUpload, saveUpload } from "./actions.js";
import { createIntake } from "./intake.js";

const PHOTO_FILE = /^([0-9a-f-]{36})(\.thumb)?\.jpg$/;

// Enough to fill all of a farmer's ads with photos in one sitting.
const UPLOADS = { max: 500, timeWindow: HOUR };

export default async function uploadRoutes(app) {
  const { context } = app;
  const admit = createPhotoAccess(context);
  const take = createIntake(context);

  async function sendStored(reply, name) {
    // A store that does not respond must not use up the places of other requests.
    reply.request.leave?.();
    // A name's bytes never change.
    const etag = `"${name}"`;
    if (reply.request.headers["if-none-match"] === etag) return reply.code(304).header("etag", etag).send();
    const file = await context.files.open(name);
    if (!file) throw fileMissing();
    return reply.headers({ etag, "content-type": "image/jpeg", "content-length": file.size }).send(file.body);
  }

  await app.register(multipart, {
    throwFileSizeLimit: false,
    limits: { fileSize: PHOTO_LIMITS.bytes, files: 1, fields: 5, fieldSize: 1024 },
  });

  app.post("/uploads", {
    // Profile Setup uploads a photo before the profile is finished.
    config: { access: "unsuspended", rateLimit: UPLOADS },
    schema: {
      summary:
        "Upload a photo, or a verification document as a photo or a PDF, in the multipart field `file`",
      querystring: object({ purpose: string().oneOf(["photo", "document"]) }),
      response: { 201: record({ url: text, thumbUrl: text, pageUrls: arrayOf(text) }) },
    },
    async handler(request, reply) {
      const {
        caller,
        query: { purpose = "photo" },
      } = request;
      const pictures = await take(request, (bytes) => prepareUpload(context, caller.id, bytes, purpose));
      return reply.code(201).send(await saveUpload(context, caller.id, pictures, purpose));
    },
  });

  app.get("/uploads/:name", {
    config: { access: "visitor", rateLimit: false },
    async handler({ caller, params: { name } }, reply) {
      const id = PHOTO_FILE.exec(name)?.[1];
      if (!id) throw notFound();
      const caching = await admit(caller, id);
      return sendStored(reply.header("cache-control", caching), name);
    },
  });

  const documentRoute = (summary, params) => ({
    config: { access: "account" },
    schema: { summary, params },
    handler: async ({ caller, params }, reply) =>
      sendStored(reply, await documentFileFor(context, caller, params)),
  });
  app.get(
    "/documents/:id.jpg",
    documentRoute("A verification document, for its owner and moderators", idParams),
  );
  app.get(
    "/documents/:id/:page.jpg",
    documentRoute(
      "A further page of a document",
      idParams.shape({ page: number().required().integer().min(1) }),
    ),
  );
}
