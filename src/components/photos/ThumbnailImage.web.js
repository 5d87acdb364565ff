import { unstable_createElement as createElement } from "react-native";

// A plain element: expo-image measures and renders each picture several times, which long lists cannot afford.
export const ThumbnailImage = ({ address, fit, style }) =>
  createElement("img", {
    testID: "thumbnail",
    src: address,
    alt: "",
    decoding: "async",
    draggable: false,
    style: [style, { objectFit: fit }],
  });
