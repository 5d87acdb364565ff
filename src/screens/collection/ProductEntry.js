import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { ProductFacts } from "../../components/collection/ProductFacts";
import { IconButton } from "../../components/controls/IconButton";
import { Tick } from "../../components/controls/Tick";
import { Touchable } from "../../components/controls/Touchable";
import { Thumbnail } from "../../components/photos/Thumbnail";
import { colors, radii, sizes, space } from "../../data/theme";
import { noteExcerpt } from "../../rules/search";
import { selectCover } from "../../store/slices/photos.slice";
import { selectUseCount } from "../../store/slices/uses.slice";

const Entry = ({ product, asCard, today, noteQuery, showUses, selected, onOpen, onSelect, onLog }) => {
  const { t } = useTranslation();
  const cover = useSelector((state) => selectCover(state, product.id));
  const uses = useSelector((state) => selectUseCount(state, product.id));
  const selecting = selected !== undefined;
  return (
    <View style={asCard ? styles.card : styles.row}>
      <Touchable
        role={selecting ? "checkbox" : "button"}
        aria-checked={selected}
        onPress={() => (selecting ? onSelect : onOpen)(product.id)}
        onLongPress={() => onSelect(product.id)}
        style={asCard ? styles.cardBody : styles.rowBody}
      >
        <Thumbnail
          product={product}
          photo={cover}
          size={asCard ? undefined : sizes.thumb}
          style={asCard && styles.cardPhoto}
        />
        <ProductFacts
          product={product}
          today={today}
          uses={uses}
          showUses={showUses}
          excerpt={noteQuery && noteExcerpt(product, noteQuery)}
          style={!asCard && styles.rowFacts}
        />
        {selecting && (
          <View style={[styles.tick, asCard && styles.corner]}>
            <Tick checked={selected} />
          </View>
        )}
      </Touchable>
      {!selecting && (
        <IconButton
          icon="plus"
          label={t("catalogue.logUseOf", { name: product.name })}
          fill={colors.blush}
          onPress={() => onLog(product.id)}
          style={asCard && styles.corner}
        />
      )}
    </View>
  );
};

/** A product's row or card. `selected` is undefined until the user starts selecting. */
export const ProductEntry = memo(Entry);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  rowBody: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.md },
  rowFacts: { flex: 1 },
  card: { flex: 1 },
  cardBody: { gap: space.sm, paddingBottom: space.sm },
  cardPhoto: { width: "100%", aspectRatio: 1.1 },
  corner: { position: "absolute", top: space.sm, right: space.sm },
  tick: { padding: space.sm, borderRadius: radii.round, backgroundColor: colors.page },
});
