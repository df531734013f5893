/**
 * The options of a POST that may be sent twice. `create(context, caller, body)` returns `{ record, isNew }`,
 * and the record goes out with 201 the first time and 200 after that.
 */
export function creationRoute(create, { summary, body, shape }) {
  return {
    config: { access: "member" },
    schema: { summary, body, response: { 200: shape, 201: shape } },
    async handler(request, reply) {
      const { record, isNew } = await create(request.server.context, request.caller, request.body);
      return reply.code(isNew ? 201 : 200).send(record);
    },
  };
}
