import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useErrorText } from "../../components/app/useErrorText";

/** A form value as the `{ label, value, onChange, error }` that controls take. `ref` lets the form focus a wrong one. */
export const useFormField = (name) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { field, fieldState } = useController({ name });
  const { value, onChange, onBlur, ref } = field;
  return {
    props: { label: t(`common.fields.${name}`), value, onChange, error: errorText(fieldState.error?.message) },
    textProps: { onBlur, ref },
  };
};
