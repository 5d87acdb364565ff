import { Field } from "../../components/controls/Field";
import { useFormField } from "./useFormField";

export const TextEntry = ({ name, onTyped, ...field }) => {
  const {
    props: { onChange, ...props },
    textProps,
  } = useFormField(name);
  const type = (text) => {
    onTyped?.(text);
    onChange(text);
  };
  return <Field {...props} {...textProps} onChangeText={type} {...field} />;
};
