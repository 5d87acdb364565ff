import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useFormat } from "../../components/app/useFormat";
import { Text } from "../../components/controls/Text";
import { MatchBadges } from "../../components/notices/MatchBadges";
import { selectProduct } from "../../store/slices/products.slice";
import { ProductRow } from "../shared/ProductRow";

export const MatchRow = ({ match: { productId, title, reason, reportDate, basis }, isNew }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const product = useSelector((state) => selectProduct(state, productId));
  if (!product) return null;
  const reported = t("notices.reported", { date: format.day(reportDate) });
  const spoken = [
    product.name,
    product.brand,
    isNew && t("notices.new"),
    t(`notices.basis.${basis}`),
    reported,
    reason,
  ];
  return (
    <ProductRow
      product={product}
      end={null}
      label={spoken.filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("Product", { id: productId, tab: "safety" })}
    >
      <MatchBadges basis={basis} isNew={isNew} />
      <Text variant="smallStrong">{reported}</Text>
      {!!reason && (
        <Text variant="small" numberOfLines={3}>
          {t("notices.reason", { reason })}
        </Text>
      )}
      <Text variant="caption" muted numberOfLines={2}>
        {title}
      </Text>
    </ProductRow>
  );
};
