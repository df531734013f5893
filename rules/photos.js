/** The address of an uploaded photo's small version, which lists use. */
export const thumbUrlOf = (url) => url.replace(/\.jpg$/, ".thumb.jpg");

/** Uploaded photos as an editor or a draft lists them: `{ key, url }`. A photo that waits for its upload has no `url`. */
export const slotsOf = (urls) => urls.filter(Boolean).map((url) => ({ key: url.split("/").at(-1), url }));

/** The address of the drawing that stands for an ad's product, or else for its category. */
export const drawingUrlOf = ({ productId, categoryId }) => `/pictures/${productId ?? categoryId}.png`;
