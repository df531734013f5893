export const backgroundTask = { start: async () => {}, stop: async () => {} };
