import { StyleSheet, View } from "react-native";
import { colors, radii, sizes } from "../../data/theme";
import { ProductDrawing } from "./ProductDrawing";
import { ThumbnailImage } from "./ThumbnailImage";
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
        <ThumbnailImage
          address={address}
          fit={photo.isolated ? "contain" : "cover"}
          style={photo.isolated ? styles.cutOut : styles.whole}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { backgroundColor: colors.row, borderRadius: radii.card, overflow: "hidden" },
  cutOut: { position: "absolute", top: "8%", left: "8%", width: "84%", height: "84%" },
  whole: { position: "absolute", width: "100%", height: "100%" },
});
