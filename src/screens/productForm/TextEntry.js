import { Field } from "../../components/controls/Field";
import { useFormField } from "./useFormField";

export const TextEntry = ({ name, ...field }) => {
  const {
    props: { onChange, ...props },
    textProps,
  } = useFormField(name);
  return <Field {...props} {...textProps} onChangeText={onChange} {...field} />;
};
