import { yupResolver } from "@hookform/resolvers/yup";
import { useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useErrorText } from "../../components/app/useErrorText";
import { Button } from "../../components/controls/Button";
import { Choices } from "../../components/controls/Choices";
import { Field } from "../../components/controls/Field";
import { FieldError } from "../../components/controls/FieldError";
import { Text } from "../../components/controls/Text";
import { ConfirmDialog } from "../../components/feedback/ConfirmDialog";
import { Sheet } from "../../components/feedback/Sheet";
import { SideBySide } from "../../components/layout/SideBySide";
import { PRIORITIES, wishFormOf, wishSchema } from "../../rules/wish";

/** For `ask.custom`. Stays open, with what was typed, while `save` fails. Answers "remove" when asked to delete. */
export const WishSheet = ({ wish, save, onAnswer }) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [leaving, setLeaving] = useState(false);
  const [failure, setFailure] = useState(null);
  const {
    control,
    handleSubmit,
    formState: { isDirty, isSubmitting },
  } = useForm({ defaultValues: wishFormOf(wish), resolver: yupResolver(wishSchema) });

  const submit = handleSubmit((values) => save({ ...wish, ...values }).then(() => onAnswer(), setFailure));

  const textField = (name, props) => (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange, onBlur }, fieldState: { error } }) => (
        <Field
          ref={ref}
          label={t(`common.fields.${name}`)}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          error={errorText(error?.message)}
          {...props}
        />
      )}
    />
  );

  if (leaving) {
    return (
      <ConfirmDialog
        destructive
        title={t("common.discardTitle")}
        confirm={t("common.discard")}
        cancel={t("common.keepEditing")}
        onAnswer={(discard) => (discard ? onAnswer() : setLeaving(false))}
      />
    );
  }
  return (
    <Sheet
      title={t(wish ? "planning.wishlist.edit" : "planning.wishlist.add")}
      onClose={() => (isDirty ? setLeaving(true) : onAnswer())}
      footer={
        <>
          <FieldError message={errorText(failure)} />
          <SideBySide>
            {wish && <Button kind="quiet" title={t("common.delete")} onPress={() => onAnswer("remove")} />}
            <Button title={t("common.save")} busy={isSubmitting} onPress={submit} />
          </SideBySide>
        </>
      }
    >
      {textField("name", { autoFocus: !wish, autoCapitalize: "words" })}
      {textField("brand", { autoCapitalize: "words" })}
      <Text aria-hidden variant="small" muted>
        {t("planning.wishlist.priority")}
      </Text>
      <Controller
        control={control}
        name="priority"
        render={({ field: { value, onChange } }) => (
          <Choices
            fill
            label={t("planning.wishlist.priority")}
            options={PRIORITIES.map((priority) => ({
              value: priority,
              title: t(`planning.wishlist.priorities.${priority}`),
            }))}
            value={value}
            onChange={onChange}
          />
        )}
      />
      {textField("note", { label: t("planning.wishlist.note"), multiline: true })}
    </Sheet>
  );
};
