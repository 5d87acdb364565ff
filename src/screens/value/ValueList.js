import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { Text } from "../../components/controls/Text";
import { Section } from "../../components/layout/Section";
import { ProductRow } from "../shared/ProductRow";

const FIRST = 3;
const MORE = 10;

/** The top of a ranking. `describe(entry)` gives a row's `{ figure, detail, children }`. */
export const ValueList = ({ title, note, entries, describe }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [shown, setShown] = useState(FIRST);
  if (entries.length === 0) return null;
  return (
    <Section title={title}>
      {!!note && (
        <Text variant="small" muted>
          {note}
        </Text>
      )}
      {entries.slice(0, shown).map((entry) => {
        const { product } = entry;
        const { figure, ...row } = describe(entry);
        return (
          <ProductRow
            key={product.id}
            product={product}
            end={figure ? <Text variant="strong">{figure}</Text> : null}
            onPress={() => navigation.navigate("Product", { id: product.id })}
            {...row}
          />
        );
      })}
      {entries.length > shown && (
        <Button
          kind="link"
          title={t("uses.value.more")}
          label={t("uses.value.moreOf", { title })}
          onPress={() => setShown(shown + MORE)}
        />
      )}
    </Section>
  );
};
