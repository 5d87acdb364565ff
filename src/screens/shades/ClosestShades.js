import { useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { IconButton } from "../../components/controls/IconButton";
import { Text } from "../../components/controls/Text";
import { textScale } from "../../components/controls/textScale";
import { Touchable } from "../../components/controls/Touchable";
import { Column } from "../../components/layout/Column";
import { Swatch } from "../../components/photos/Swatch";
import { colors, radii, sizes, space } from "../../data/theme";
import { closestShades, likenessOf } from "../../rules/shades";
import { ProductRow } from "../shared/ProductRow";

const SHOWN = 6;
// Large text needs the room that the pinned heading and the thumbnails would take.
const IS_TEXT_LARGE = textScale > 1.4;

/** The shades `among` these that are nearest to the `target` product's, each beside it in one circle. */
export const ClosestShades = ({ target, among, onOpen, onClose }) => {
  const { t } = useTranslation();
  const matches = useMemo(() => closestShades(target, among, SHOWN), [target, among]);
  const scroller = useRef(null);

  useEffect(() => void scroller.current.scrollTo({ y: 0, animated: false }), [target.id]);

  return (
    <View style={styles.panel}>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" stickyHeaderIndices={IS_TEXT_LARGE ? [] : [0]}>
        <View style={styles.heading}>
          {" "}
          <Column style={styles.top}>
            <Touchable
              label={t("shades.open", { name: target.name })}
              onPress={() => onOpen(target)}
              style={styles.words}
            >
              <Text variant="subheading" numberOfLines={2}>
                {t("shades.closeTo", { shade: target.shade ?? target.name })}
              </Text>
              <Text variant="small" color={colors.accent} numberOfLines={1} style={styles.link}>
                {[target.name, target.brand].filter(Boolean).join(" · ")}
              </Text>
            </Touchable>
            <IconButton icon="close" label={t("common.close")} onPress={onClose} />
          </Column>
        </View>
        <Column style={styles.matches}>
          {matches.map(({ product, distance }, place) => (
            <ProductRow
              key={place}
              product={product}
              {...(IS_TEXT_LARGE && { leading: null })}
              detail={t(`shades.likeness.${likenessOf(distance)}`)}
              end={<Swatch color={product.shadeColor} beside={target.shadeColor} size={sizes.smallThumb} />}
              onPress={() => onOpen(product)}
            />
          ))}
          <Text variant="small" muted>
            {t(matches.length > 0 ? "shades.lightNote" : "shades.nothingToCompare")}
          </Text>
        </Column>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    maxHeight: "44%",
    paddingTop: space.md,
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
    borderWidth: 1,
    borderBottomWidth: 0,
    marginHorizontal: -1,
    borderColor: colors.blush,
  },
  heading: { backgroundColor: colors.page },
  top: { flexDirection: "row", alignItems: "center", gap: space.md, paddingRight: space.md, paddingBottom: space.sm },
  words: { flex: 1 },
  link: { textDecorationLine: "underline" },
  matches: { gap: space.sm, paddingBottom: space.lg },
});
