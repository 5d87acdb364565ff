import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { Text } from "../../components/controls/Text";
import { Section } from "../../components/layout/Section";
import { WatchlistMatches } from "../ingredients/WatchlistMatches";

export const IngredientMatches = ({ product: { id, ingredientsText, ingredientsScanned } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edit = (
    <Button
      kind="link"
      title={t(ingredientsText ? "ingredients.edit" : "ingredients.add")}
      onPress={() => navigation.navigate("Ingredients", { productId: id })}
    />
  );
  return (
    <Section small title={t("common.fields.ingredientsText")} action={edit}>
      {ingredientsText ? (
        <WatchlistMatches text={ingredientsText} isScanned={Boolean(ingredientsScanned)} showsText />
      ) : (
        <Text>{t("ingredients.noneSaved")}</Text>
      )}
    </Section>
  );
};
