import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { ProductDrawing } from "./ProductDrawing";
import { usePhotoAddress, useThumbnailAddress } from "./usePhotoAddress";

/** The largest size at which a photo fits in a frame, whole. */
export const sizeInFrame = (photo, frame) => {
  const shape = photo.width && photo.height ? photo.width / photo.height : 1;
  const width = Math.min(frame.width, frame.height * shape);
  return { width, height: width / shape };
};

/** A photo at full size, or the product's drawing until its file is on this device. Its parent carries the name. */
export const Photo = ({ photo, product, style }) => {
  const address = usePhotoAddress(photo);
  const thumbnail = useThumbnailAddress(photo);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {address === null && (
        <ProductDrawing type={product?.type} category={product?.category} shadeColor={product?.shadeColor} />
      )}
      {!!address && (
        <Image
          testID="photo"
          source={{ uri: address }}
          placeholder={thumbnail ? { uri: thumbnail } : undefined}
          placeholderContentFit="contain"
          contentFit="contain"
          accessibilityLabel=""
          allowDownscaling={false}
          cachePolicy="none"
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: "hidden", pointerEvents: "none" },
});
