import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { Touchable } from "../../components/controls/Touchable";
import { Thumbnail } from "../../components/photos/Thumbnail";
import { colors, sizes } from "../../data/theme";
import { selectCover } from "../../store/slices/photos.slice";

export const ProductThumbnail = ({ product }) => {
  const navigation = useNavigation();
  const cover = useSelector((state) => selectCover(state, product.id));
  return (
    <Touchable label={product.name} onPress={() => navigation.navigate("Product", { id: product.id })}>
      <Thumbnail product={product} photo={cover} size={sizes.smallThumb} style={styles.photo} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  photo: { backgroundColor: colors.page },
});
