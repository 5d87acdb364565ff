import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Screen } from "../../components/layout/Screen";

export const MissingProduct = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t("catalogue.missing.title")}>
      <EmptyState icon="help" title={t("catalogue.missing.heading")} message={t("catalogue.missing.message")}>
        <Button kind="blush" title={t("common.menu.to.Deleted")} onPress={() => navigation.replace("Deleted")} />
      </EmptyState>
    </Screen>
  );
};
