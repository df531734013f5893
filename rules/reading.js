/** What a reader of typed input answers: `{ value }`, or `{ problem }` with a Turkish message. */
export const accept = (value) => ({ value });
export const reject = (problem) => ({ problem });
