import { useState } from "react";
import { useTranslation } from "react-i18next";
import { priceDigits } from "../../rules/money";
import { goalProgress, parseGoal } from "../../rules/uses";
import { useErrorText } from "../app/useErrorText";
import { useFormat } from "../app/useFormat";
import { Button } from "../controls/Button";
import { Choices } from "../controls/Choices";
import { Field } from "../controls/Field";
import { Sheet } from "../feedback/Sheet";
import { useUsageText } from "./useUsageText";

/** Stays open, with the text, until `save(fields)` works. Answers "remove" when the goal should go. */
export const GoalDialog = ({ product, count, save, onAnswer }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const usageText = useUsageText();
  const { goalUses, goalCostMinor, priceMinor, currency } = product;
  const [kind, setKind] = useState(goalCostMinor && priceMinor && !goalUses ? "cost" : "uses");
  const [texts, setTexts] = useState({
    uses: String(goalUses ?? ""),
    cost: priceDigits(goalCostMinor, currency, format.decimalMark()),
  });
  const [failure, setFailure] = useState(null);
  const [isSaving, setSaving] = useState(false);

  const { fields, problem } = parseGoal(kind, texts[kind], product);
  const progress = fields && goalProgress({ ...product, ...fields }, count);
  const outcome = progress && (progress.left ? t("uses.goal.left", { count: progress.left }) : t("uses.goal.reached"));

  const submit = async () => {
    if (problem) return setFailure(problem);
    setSaving(true);
    try {
      await save(fields);
      onAnswer("saved");
    } catch (error) {
      setFailure(error);
      setSaving(false);
    }
  };

  return (
    <Sheet
      title={t("uses.goal.title")}
      onClose={() => onAnswer(undefined)}
      footer={<Button title={t("common.save")} busy={isSaving} onPress={submit} />}
    >
      {priceMinor > 0 && (
        <Choices
          fill
          label={t("uses.goal.kind")}
          options={[
            { value: "uses", title: t("uses.goal.byUses") },
            { value: "cost", title: t("uses.goal.byCost") },
          ]}
          value={kind}
          onChange={(chosen) => {
            setKind(chosen);
            setFailure(null);
          }}
        />
      )}
      <Field
        autoFocus
        label={kind === "uses" ? t("uses.goal.usesField") : t("uses.goal.costField", { currency })}
        inputMode={kind === "uses" ? "numeric" : "decimal"}
        value={texts[kind]}
        hint={progress ? `${usageText(product, progress.target)} · ${outcome}` : undefined}
        error={errorText(failure)}
        onChangeText={(text) => {
          setTexts({ ...texts, [kind]: text });
          setFailure(null);
        }}
        onSubmitEditing={submit}
      />
      {!!(goalUses || goalCostMinor) && (
        <Button kind="link" title={t("uses.goal.remove")} onPress={() => onAnswer("remove")} />
      )}
    </Sheet>
  );
};
