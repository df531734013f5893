/** What a reader of typed input returns: `{ value }`, or `{ problem }` with a Turkish message. */
export const accept = (value) => ({ value });
export const reject = (problem) => ({ problem });
