// On Android a scroller or a pager that lies outside the outermost root takes a drag from the gestures
// within it. So there is one around the app, and one in each overlay, which is a window of its own.
export { GestureHandlerRootView as default } from "react-native-gesture-handler";
