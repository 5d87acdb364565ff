import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/controls/Button";
import { Icon } from "../../components/controls/Icon";
import { Text } from "../../components/controls/Text";
import { Touchable } from "../../components/controls/Touchable";
import { Gradient } from "../../components/feedback/Gradient";
import { lookOf } from "../../components/storage/heatLook";
import { placeIcon } from "../../data/placeIcons";
import { radii, space, tones } from "../../data/theme";
import { sensitiveFirst } from "../../rules/heat";
import { useMoveProducts } from "../hooks/useMoveProducts";
import { useTemperature } from "../hooks/useTemperature";
import { ProductThumbnail } from "./ProductThumbnail";

const MOST_PICTURED = 3;
const MOST_NAMED = 8;

/** A car or bathroom with the `advice` that the weather calls for. It acts on the opened products, if there are any. */
export const WarmPlaceCard = ({ place, advice: { level, highC, cabinC, unopened }, onOpen }) => {
  const { t } = useTranslation();
  const { degrees } = useTemperature();
  const move = useMoveProducts();
  const products = useMemo(() => sensitiveFirst(place.opened.length > 0 ? place.opened : place.products), [place]);
  const count = products.length;
  const { tone } = lookOf(level);
  const { text } = tones[tone];
  const sentences = [
    level && t(`heat.card.${level}Advice`, { count, temperature: degrees(highC) }),
    cabinC != null && t("heat.card.cabin", { temperature: degrees(cabinC) }),
    unopened > 0 && t("heat.card.unopened", { count: unopened }),
  ];

  return (
    <Gradient tone={tone} style={styles.card}>
      <Touchable onPress={onOpen} style={styles.top}>
        <Icon name={placeIcon(place)} color={text} />
        <View style={styles.titles}>
          <Text variant="subheading" color={text} style={styles.shrinking}>
            {place.name}
          </Text>
          {!!level && (
            <Text variant="smallStrong" color={text}>
              {t(`heat.card.${level}`)}
            </Text>
          )}
        </View>
        <Icon name="arrow-top-right" size={20} color={text} />
      </Touchable>
      <Text variant="smallStrong" color={text} numberOfLines={2}>
        {products
          .slice(0, MOST_NAMED)
          .map(({ name }) => name)
          .join(" · ")}
      </Text>
      {sentences.filter(Boolean).map((sentence) => (
        <Text key={sentence} variant="small" color={text} style={styles.sentence}>
          {sentence}
        </Text>
      ))}
      <View style={styles.bottom}>
        {products.slice(0, count > MOST_PICTURED ? MOST_PICTURED - 1 : count).map((product) => (
          <ProductThumbnail key={product.id} product={product} />
        ))}
        {count > MOST_PICTURED && (
          <Text aria-hidden variant="strong" color={text}>
            {t("heat.card.more", { count: count - MOST_PICTURED + 1 })}
          </Text>
        )}
        <Button
          compact
          title={t("heat.card.move", { count })}
          label={t("heat.card.moveLabel", { count, place: place.name })}
          onPress={() => move(products.map(({ id }) => id))}
          style={styles.move}
        />
      </View>
    </Gradient>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.md, borderRadius: radii.card },
  top: { flexDirection: "row", alignItems: "center", gap: space.sm },
  titles: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
  },
  sentence: { paddingTop: space.xs },
  shrinking: { flexShrink: 1 },
  bottom: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm, paddingTop: space.sm },
  move: { marginLeft: "auto" },
});
