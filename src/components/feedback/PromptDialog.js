import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useErrorText } from "../app/useErrorText";
import { Button } from "../controls/Button";
import { Field } from "../controls/Field";
import { Text } from "../controls/Text";
import { ConfirmDialog } from "./ConfirmDialog";
import { Sheet } from "./Sheet";

/** Stays open, with the text, while `validate` gives a problem or `save` fails. */
export const PromptDialog = ({ title, message, value = "", confirm, validate, save, onAnswer, ...field }) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [text, setText] = useState(value ?? "");
  const [problem, setProblem] = useState(null);
  const [step, setStep] = useState("typing");

  const submit = async () => {
    const found = validate?.(text.trim());
    if (found) return setProblem(found);
    setStep("saving");
    try {
      await save?.(text.trim());
      onAnswer(text.trim());
    } catch (error) {
      setProblem(error);
      setStep("typing");
    }
  };

  if (step === "leaving") {
    return (
      <ConfirmDialog
        destructive
        title={t("common.discardTitle")}
        confirm={t("common.discard")}
        cancel={t("common.keepEditing")}
        onAnswer={(discard) => (discard ? onAnswer(undefined) : setStep("typing"))}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onClose={() => (field.multiline && text !== (value ?? "") ? setStep("leaving") : onAnswer(undefined))}
      footer={<Button title={confirm ?? t("common.save")} busy={step === "saving"} onPress={submit} />}
    >
      {!!message && <Text>{message}</Text>}
      <Field
        autoFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={field.multiline ? undefined : submit}
        error={errorText(problem)}
        {...field}
      />
    </Sheet>
  );
};
