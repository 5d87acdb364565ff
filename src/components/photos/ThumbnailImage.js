import { Image } from "expo-image";

export const ThumbnailImage = ({ address, fit, style }) => (
  <Image
    testID="thumbnail"
    source={{ uri: address }}
    recyclingKey={address}
    contentFit={fit}
    cachePolicy="memory"
    style={style}
  />
);
