// Only a browser starts from a page of the server's.

export const readEmbeddedData = () => ({});

export const dropCanonicalOnLeaving = () => {};
