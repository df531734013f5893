export const isStorageShortLived = () => false;
