import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../data/theme";
import { differences } from "../../rules/productVersions";
import { RECORD_TYPES } from "../../rules/recordTypes";
import { dayOf } from "../../utils/days";
import { useFormat } from "../app/useFormat";
import { Button } from "../controls/Button";
import { Row } from "../controls/Row";
import { Text } from "../controls/Text";
import { Tick } from "../controls/Tick";
import { Sheet } from "../feedback/Sheet";
import { Section } from "../layout/Section";

const WORD_LISTS = {
  category: "common.categories",
  type: "common.types",
  status: "common.statuses",
  archiveReason: "catalogue.reasons",
};

const wordsFor = (fields, name, t, format) => {
  const value = fields[name];
  if (WORD_LISTS[name]) return t(`${WORD_LISTS[name]}.${value}`);
  if (name === "goalUses") return t("common.uses", { count: value });
  if (name === "goalCostMinor") return t("common.perUse", { cost: format.money(value, fields.currency) });
  if (name === "priceMinor") return format.money(value, fields.currency);
  if (RECORD_TYPES.product[name].kind === "day") return format.day(value);
  return typeof value === "number" ? format.number(value, 3) : value;
};

/** Lets the user choose between a product and its losing version wherever they differ. Answers with the picks. */
export const VersionSheet = ({ product, version: { content, editedAt }, onAnswer }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [picks, setPicks] = useState({});

  const describe = (fields, shown) =>
    shown
      .filter((name) => (fields[name] ?? "") !== "")
      .map((name) => wordsFor(fields, name, t, format))
      .join(" · ") || t("common.notSet");

  const option = (name, pick, words) => {
    const checked = (picks[name] ?? "current") === pick;
    return (
      <Row
        role="radio"
        aria-checked={checked}
        quiet={!checked}
        title={t(`sync.conflict.${pick}`)}
        end={<Tick checked={checked} />}
        onPress={() => setPicks({ ...picks, [name]: pick })}
      >
        {!!words && <Text>{words}</Text>}
      </Row>
    );
  };

  return (
    <Sheet
      title={t("sync.conflict.title")}
      onClose={() => onAnswer(undefined)}
      footer={<Button title={t("common.save")} onPress={() => onAnswer(picks)} />}
    >
      <Text>{t("sync.conflict.explanation", { day: format.day(dayOf(editedAt)), time: format.time(editedAt) })}</Text>
      {differences(product, content).map(({ name, shown, canJoin }) => {
        const title = t([`common.fields.${name}`, `sync.conflict.fields.${name}`]);
        return (
          <Section small key={name} title={title}>
            <View role="radiogroup" aria-label={title} style={styles.options}>
              {option(name, "current", describe(product, shown))}
              {option(name, "other", describe(content, shown))}
              {canJoin && option(name, "both")}
            </View>
          </Section>
        );
      })}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  options: { gap: space.xs },
});
