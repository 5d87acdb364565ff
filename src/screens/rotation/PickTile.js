import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { Text } from "../../components/controls/Text";
import { textScale } from "../../components/controls/textScale";
import { Touchable } from "../../components/controls/Touchable";
import { Thumbnail } from "../../components/photos/Thumbnail";
import { colors, sizes, space } from "../../data/theme";
import { selectCover } from "../../store/slices/photos.slice";

const TILE_WIDTH = 88;

export const PickTile = ({ product }) => {
  const navigation = useNavigation();
  const cover = useSelector((state) => selectCover(state, product.id));
  return (
    <Touchable onPress={() => navigation.navigate("Product", { id: product.id })} style={styles.tile}>
      <Thumbnail product={product} photo={cover} size={sizes.smallThumb} style={styles.photo} />
      <Text variant="caption" centered numberOfLines={2}>
        {product.name}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    width: TILE_WIDTH * textScale,
    maxWidth: "100%",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  photo: { backgroundColor: colors.page },
});
