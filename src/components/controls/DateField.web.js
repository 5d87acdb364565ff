import { unstable_createElement as createElement, StyleSheet } from "react-native";
import { colors, radii, sizes, space } from "../../data/theme";
import { FieldFrame } from "./FieldFrame";
import { textStyles } from "./Text";

// Without a maximum, a browser lets the year run to six digits.
const LAST_DAY = "2999-12-31";

export const DateField = ({ label, value, onChange, min, max = LAST_DAY, optional = true, ...frame }) => (
  <FieldFrame label={label} {...frame}>
    {createElement("input", {
      type: "date",
      "aria-label": label,
      "aria-invalid": !!frame.error,
      required: !optional,
      value: value ?? "",
      min: min ?? undefined,
      max,
      onChange: ({ target }) => onChange(target.value || null),
      style: [textStyles.body, styles.input],
    })}
  </FieldFrame>
);

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderWidth: 0,
    borderRadius: radii.card,
    backgroundColor: colors.clear,
  },
});
