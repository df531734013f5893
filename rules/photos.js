/** The address of an uploaded photo's small version, which lists use. */
export const thumbUrlOf = (url) => url.replace(/\.jpg$/, ".thumb.jpg");
