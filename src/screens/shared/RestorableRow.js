import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { IconButton } from "../../components/controls/IconButton";
import { textScale } from "../../components/controls/textScale";
import { ProductRow } from "./ProductRow";

// Under this width, two buttons side by side leave the name too little room.
const ROOMY_WIDTH = 380;

/** A product in Archive or Recently deleted. */
export const RestorableRow = ({ product, onRestore, onDelete, ...row }) => {
  const { t } = useTranslation();
  const { id, name } = product;
  const isRoomy = useWindowDimensions().width >= ROOMY_WIDTH * textScale;
  return (
    <ProductRow
      product={product}
      actions={
        <View style={isRoomy && styles.beside}>
          <IconButton icon="restore" label={t("catalogue.restoreNamed", { name })} onPress={() => onRestore([id])} />
          <IconButton
            icon="trash-can-outline"
            label={t("catalogue.deleteNamed", { name })}
            onPress={() => onDelete([id])}
          />
        </View>
      }
      {...row}
    />
  );
};

const styles = StyleSheet.create({
  beside: { flexDirection: "row" },
});
