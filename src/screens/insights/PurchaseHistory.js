import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useFormat } from "../../components/app/useFormat";
import { SectionedList } from "../../components/planning/SectionedList";
import { selectPurchaseHistory } from "../../store/slices/insights.slice";
import { ProductRow } from "../shared/ProductRow";

export const PurchaseHistory = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const history = useSelector(selectPurchaseHistory);

  const sections = useMemo(
    () =>
      history.map(({ month, products, totals }) => ({
        id: month ?? "undated",
        title: month ? format.day(`${month}-01`, "month") : t("planning.insights.undated"),
        aside: format.totals(totals),
        items: products,
      })),
    [history, format, t]
  );

  const detailOf = ({ priceMinor, currency, purchaseDate, status }) =>
    [
      priceMinor == null ? t("planning.insights.noPrice") : format.money(priceMinor, currency),
      purchaseDate && format.day(purchaseDate, "short"),
      status === "archived" && t("common.statuses.archived"),
    ]
      .filter(Boolean)
      .join(" · ");

  return (
    <SectionedList
      sections={sections}
      renderItem={(product) => (
        <ProductRow
          product={product}
          detail={detailOf(product)}
          onPress={() => navigation.navigate("Product", { id: product.id })}
        />
      )}
    />
  );
};
