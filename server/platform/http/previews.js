import { check } from "@tarim-agi/rules/schemas/check";
import { idParams } from "@tarim-agi/rules/schemas/query";

/**
 * The options of a web address that ends in a record's id. It always serves the app, with the link
 * preview that `preview(context, id)` answers, if any.
 */
export function previewRoute(preview) {
  return {
    config: { access: "open" },
    async handler({ params: { id }, server }, reply) {
      const { value } = check(idParams, { id });
      return reply.sendApp(value && (await preview(server.context, value.id)));
    },
  };
}
