import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../data/theme";
import { formatFor } from "../app/useFormat";
import { Text } from "../controls/Text";
import { FreshnessBadge } from "../product/FreshnessBadge";
import { ProductLine } from "../product/ProductLine";

/** The words of a row or card. `excerpt` is a search hit in the notes. With `showUses` the count replaces the cost. */
export const ProductFacts = ({ product, today, uses, showUses, excerpt, style }) => {
  const { t, i18n } = useTranslation();
  const usage =
    showUses || product.priceMinor === null
      ? t("common.uses", { count: uses })
      : t("common.perUse", { cost: formatFor(i18n.language).costPerUse(product, uses) });
  return (
    <View style={[styles.facts, style]}>
      <Text variant="strong" numberOfLines={2}>
        {product.name}
      </Text>
      <ProductLine product={product} />
      {excerpt && (
        <Text variant="small" muted numberOfLines={1}>
          {excerpt.before}
          <Text variant="smallStrong" color={colors.accent}>
            {excerpt.match}
          </Text>
          {excerpt.after}
        </Text>
      )}
      <View style={styles.status}>
        <FreshnessBadge product={product} today={today} />
        {uses > 0 && (
          <Text variant="small" muted>
            {usage}
          </Text>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  facts: { gap: 2 },
  status: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm, rowGap: 2 },
});
