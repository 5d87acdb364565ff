import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes } from "../../data/theme";
import { ProductDrawing } from "./ProductDrawing";
import { useThumbnailAddress } from "./usePhotoAddress";

/**
 * A product's small picture: its photo, or a drawing while it has none on this device. Screen readers skip it, since
 * the name always stands beside it. Without `size` it takes its size from `style`.
 */
export const Thumbnail = ({ product, photo, size, style }) => {
  const address = useThumbnailAddress(photo);
  const square = size && { width: size, height: size, borderRadius: size < sizes.target ? radii.control : radii.card };
  return (
    <View aria-hidden style={[styles.tile, square, style]}>
      {address === null && (
        <View style={StyleSheet.absoluteFill}>
          <ProductDrawing type={product?.type} category={product?.category} shadeColor={product?.shadeColor} />
        </View>
      )}
      {address ? (
        <Image
          testID="thumbnail"
          source={{ uri: address }}
          recyclingKey={photo.id}
          accessibilityLabel=""
          contentFit={photo.isolated ? "contain" : "cover"}
          cachePolicy="memory"
          draggable={false}
          style={photo.isolated ? styles.cutOut : StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { backgroundColor: colors.row, borderRadius: radii.card, overflow: "hidden" },
  cutOut: { position: "absolute", top: "8%", right: "8%", bottom: "8%", left: "8%" },
});
