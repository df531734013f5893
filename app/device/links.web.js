export { setStringAsync as copyText } from "expo-clipboard";

const isHandheld = () => window.matchMedia("(pointer: coarse)").matches;

export const canDial = isHandheld;

export const dial = async (phone) => window.open(`tel:${phone}`, "_self");

export const openLink = async (url) => window.open(url, "_blank", "noopener,noreferrer");

export const canShare = () => isHandheld() && Boolean(navigator.share);

// Closing the share sheet rejects too.
export const share = ({ text, url }) => navigator.share({ text, url }).catch(() => {});
