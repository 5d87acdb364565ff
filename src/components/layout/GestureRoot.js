// A phone recognises gestures only beneath this view. An Overlay is a window of its own and needs another.
export { GestureHandlerRootView as GestureRoot } from "react-native-gesture-handler";
