import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { useAddProduct } from "../hooks/useAddProduct";

export const CollectionEmpty = ({ hasProducts, onShowAll }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addProduct = useAddProduct();
  return hasProducts ? (
    <EmptyState icon="magnify" title={t("common.nothingFound")} message={t("catalogue.noMatch")}>
      <Button kind="blush" title={t("catalogue.showAll")} onPress={onShowAll} />
    </EmptyState>
  ) : (
    <EmptyState icon="lipstick" title={t("catalogue.empty.title")} message={t("catalogue.empty.message")}>
      <Button title={t("catalogue.empty.start")} onPress={() => addProduct()} />
      <Button kind="link" title={t("catalogue.empty.import")} onPress={() => navigation.navigate("Import")} />
    </EmptyState>
  );
};
