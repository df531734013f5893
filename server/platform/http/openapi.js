import swagger from "@fastify/swagger";
import { convertSchema } from "@sodaru/yup-to-json-schema";

import manifest from "#package.json" with { type: "json" };

import { refusalShape } from "./shapes.js";

const TOKEN = { bearer: [] };
const SECURITY = { open: [], visitor: [{}, TOKEN] };

function describeRoute({ schema, url, route }) {
  if (!schema?.summary) return { schema: { hide: true }, url };

  const inputs = ["body", "querystring", "params"].filter((part) => schema[part]);
  return {
    url,
    schema: {
      ...schema,
      ...Object.fromEntries(inputs.map((part) => [part, convertSchema(schema[part])])),
      tags: [url.split("/")[1]],
      security: SECURITY[route.config.access] ?? [TOKEN],
      response: { ...schema.response, "4xx": { ...refusalShape, description: "A refusal, in Turkish" } },
    },
  };
}

/** Generates the OpenAPI description from every route that has a summary. */
export async function useOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      info: { title: "Tarım Ağı", description: manifest.description, version: manifest.version },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    transform: describeRoute,
  });
}
