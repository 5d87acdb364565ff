import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormat } from "../../components/app/useFormat";
import { Row } from "../../components/controls/Row";
import { Text } from "../../components/controls/Text";
import { Tick } from "../../components/controls/Tick";
import { Badge } from "../../components/feedback/Badge";
import { Thumbnail } from "../../components/photos/Thumbnail";
import { ProductLine } from "../../components/product/ProductLine";
import { colors, sizes } from "../../data/theme";

/** A product as it would be added, with the values most worth checking. */
export const EntryRow = ({ entry: { row, product, isOwned }, isTicked, onToggle }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { type, category, priceMinor, currency, purchaseDate, openedAt, status, storage } = product;
  const facts = [
    t(type ? `common.types.${type}` : `common.categories.${category}`),
    priceMinor != null && format.money(priceMinor, currency),
    status === "archived" && t("common.statuses.archived"),
    openedAt
      ? t("sheets.entry.opened", { day: format.day(openedAt) })
      : purchaseDate && t("sheets.entry.bought", { day: format.day(purchaseDate) }),
    storage,
  ];
  const choice = { role: "checkbox", "aria-checked": isTicked, onPress: () => onToggle(row) };
  return (
    <Row
      quiet={isOwned || !isTicked}
      leading={<Thumbnail product={product} size={sizes.smallThumb} style={styles.picture} />}
      title={product.name}
      end={isOwned ? <Badge title={t("sheets.entry.skipped")} /> : <Tick checked={isTicked} />}
      {...(!isOwned && choice)}
    >
      <ProductLine wrap product={product} />
      <Text variant="caption" muted>
        {isOwned ? t("sheets.entry.owned") : facts.filter(Boolean).join(" · ")}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  picture: { backgroundColor: colors.page },
});
