import { idParams, pageQuery } from "@tarim-agi/rules/schemas/query";
import { newServiceSchema, serviceChangesSchema, serviceListQuery } from "@tarim-agi/rules/schemas/service";

import { publishingRoute } from "#server/drafts/publishing.js";
import { listOf, noContent } from "#server/platform/http/shapes.js";

import { deleteService, editService, pauseService, publishService, resumeService } from "./actions.js";
import { listOwnServices, listServices, readService } from "./reading.js";
import { ownServiceShape, serviceDetailShape, serviceShape } from "./shapes.js";

const oneService = { params: idParams, response: { 200: serviceDetailShape } };

export default async function serviceRoutes(app) {
  const { context } = app;

  app.get("/services", {
    config: { access: "visitor" },
    schema: {
      summary: "List the active services, nearest first",
      querystring: serviceListQuery,
      response: { 200: listOf(serviceShape) },
    },
    handler: ({ caller, query }) => listServices(context, caller, query),
  });

  app.get("/me/services", {
    config: { access: "account" },
    schema: {
      summary: "List the caller's services, in every status but deleted",
      querystring: pageQuery,
      response: { 200: listOf(ownServiceShape) },
    },
    handler: ({ caller, query }) => listOwnServices(context, caller, query),
  });

  app.get("/services/:id", {
    config: { access: "visitor" },
    schema: { summary: "Read a service", ...oneService },
    async handler(request) {
      const service = await readService(context, request.caller, request.params.id);
      if (service.status === "active") context.visits.countView(request, service);
      return service;
    },
  });

  app.post("/services/:id/contacts", {
    config: { access: "account" },
    schema: {
      summary: "Count that the caller asked to call or write to a service's expert",
      params: idParams,
      response: noContent,
    },
    async handler(request, reply) {
      context.visits.countContact(request, await readService(context, null, request.params.id));
      return reply.code(204).send();
    },
  });

  app.post(
    "/services",
    publishingRoute(publishService, {
      summary: "Publish a service; the same id again answers the first one",
      body: newServiceSchema,
      shape: serviceDetailShape,
    }),
  );

  app.put("/services/:id", {
    config: { access: "member" },
    schema: { summary: "Change a service", body: serviceChangesSchema, ...oneService },
    handler: ({ caller, params, body }) => editService(context, caller, params.id, body),
  });

  app.post("/services/:id/pause", {
    config: { access: "member" },
    schema: { summary: "Take a service off the list for a while", ...oneService },
    handler: ({ caller, params }) => pauseService(context, caller, params.id),
  });

  app.post("/services/:id/resume", {
    config: { access: "member" },
    schema: { summary: "Put a service back on the list", ...oneService },
    handler: ({ caller, params }) => resumeService(context, caller, params.id),
  });

  app.delete("/services/:id", {
    config: { access: "account" },
    schema: { summary: "Delete a service", params: idParams, response: noContent },
    handler: async ({ caller, params }, reply) =>
      reply.code(204).send(await deleteService(context, caller, params.id)),
  });
}
