// The page's own splash is replaced by the first screen.
export const hideSplash = () => {};
