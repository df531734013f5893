/**
 * Logs name a route by its pattern and an error by its message and stack. Addresses, query
 * strings, headers, bodies and a database's `detail` stay out: they hold tokens, phones and points.
 */
export function loggerOptions(level, stream) {
  return {
    level,
    stream,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
      res: (reply) => ({ statusCode: reply.statusCode }),
      err: (error) => ({ type: error.name, code: error.code, message: error.message, stack: error.stack }),
    },
  };
}
