/**
 * Safari erases a site's storage after seven days of use without a visit, unless the site is opened
 * from the home screen. Only Apple's browsers define `standalone`.
 */
export const isStorageShortLived = () => navigator.standalone === false && navigator.maxTouchPoints > 0;
