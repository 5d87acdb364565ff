import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { Row } from "../../components/controls/Row";
import { Text } from "../../components/controls/Text";
import { Thumbnail } from "../../components/photos/Thumbnail";
import { ProductLine } from "../../components/product/ProductLine";
import { colors, sizes } from "../../data/theme";
import { selectCover } from "../../store/slices/photos.slice";

/** A tinted Row for a product: photo, name, brand and shade, then `detail`. Other props go to the Row. */
export const ProductRow = ({ product, photo, detail, hideBrand, children, ...row }) => {
  const cover = useSelector((state) => selectCover(state, product.id));
  return (
    <Row
      title={product.name}
      leading={<Thumbnail product={product} photo={photo ?? cover} size={sizes.smallThumb} style={styles.photo} />}
      {...row}
    >
      {!hideBrand && <ProductLine product={product} />}
      {!!detail && (
        <Text variant="small" muted>
          {detail}
        </Text>
      )}
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  photo: { backgroundColor: colors.page },
});
