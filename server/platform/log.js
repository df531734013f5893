const describeError = ({ name, code, message, stack, errors, cause }) => ({
  type: name,
  code,
  message,
  stack,
  cause: cause && describeError(cause),
  errors: errors?.slice(0, 3).map(describeError),
});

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
      err: describeError,
    },
  };
}
