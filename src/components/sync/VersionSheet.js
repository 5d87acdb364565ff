import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "../../data/theme";
import { RECORD_TYPES } from "../../rules/recordTypes";
import { differingFields, joinedNotes } from "../../rules/sync";
import { dayOf } from "../../utils/days";
import { useFormat } from "../app/useFormat";
import { Button } from "../controls/Button";
import { Text } from "../controls/Text";
import { Sheet } from "../feedback/Sheet";
import { Section } from "../layout/Section";
import { SideBySide } from "../layout/SideBySide";

const WORD_LISTS = { category: "common.categories", type: "common.types", status: "common.statuses" };

const wordsFor = (fields, name, t, format) => {
  const value = fields[name] ?? "";
  if (value === "") return t("common.notSet");
  if (WORD_LISTS[name]) return t(`${WORD_LISTS[name]}.${value}`);
  if (name.endsWith("Minor")) return format.money(value, fields.currency);
  if (RECORD_TYPES.product[name].kind === "day") return format.day(value);
  return typeof value === "number" ? format.number(value, 3) : value;
};

/** Shows where a losing version differs from a product. Answers "current", "other" or "bothNotes". */
export const VersionSheet = ({ product, version: { content, editedAt }, onAnswer }) => {
  const { t } = useTranslation();
  const format = useFormat();

  const side = (fields, name, title, style) => (
    <View style={[styles.side, style]}>
      <Text variant="caption" muted>
        {title}
      </Text>
      <Text selectable>{wordsFor(fields, name, t, format)}</Text>
    </View>
  );

  const footer = (
    <SideBySide>
      <Button kind="quiet" title={t("sync.conflict.keepCurrent")} onPress={() => onAnswer("current")} />
      <Button kind="blush" title={t("sync.conflict.useOther")} onPress={() => onAnswer("other")} />
    </SideBySide>
  );
  const keepBoth = joinedNotes(product, content) && (
    <Button kind="link" title={t("sync.conflict.keepBothNotes")} onPress={() => onAnswer("bothNotes")} />
  );

  return (
    <Sheet title={t("sync.conflict.title")} onClose={() => onAnswer(undefined)} footer={footer}>
      <Text>{t("sync.conflict.explanation", { day: format.day(dayOf(editedAt)), time: format.time(editedAt) })}</Text>
      {differingFields(product, content).map((name) => (
        <Section
          small
          key={name}
          title={t([`common.fields.${name}`, `sync.conflict.fields.${name}`])}
          action={name === "notes" && keepBoth}
        >
          {side(product, name, t("sync.conflict.current"), styles.current)}
          {side(content, name, t("sync.conflict.other"), styles.other)}
        </Section>
      ))}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  side: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radii.card },
  current: { backgroundColor: colors.input },
  other: { backgroundColor: colors.row },
});
