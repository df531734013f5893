import { openURL } from "expo-linking";
import { Share } from "react-native";

export { setStringAsync as copyText } from "expo-clipboard";

export const canDial = () => true;

// Never asks canOpenURL first: some systems deny that for tel: and still open the dialer.
export const dial = (phone) => openURL(`tel:${phone}`);

export const openLink = (url) => openURL(url);

export const canShare = () => true;

export const share = ({ text, url }) => Share.share({ message: `${text}\n${url}` });
