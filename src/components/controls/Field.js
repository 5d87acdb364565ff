import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { colors, radii, sizes, space } from "../../data/theme";
import { FieldFrame } from "./FieldFrame";
import { oneLineInput, textStyles } from "./Text";

/** Other props, `ref` among them, go to the TextInput. */
export const Field = ({ label, hint, error, trailing, style, multiline, onFocus, onBlur, ...props }) => {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} focused={focused} trailing={trailing} style={style}>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        multiline={multiline}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[multiline ? textStyles.body : oneLineInput, styles.input, multiline && styles.multiline]}
        {...props}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.card,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 120, maxHeight: 240, paddingVertical: space.md, textAlignVertical: "top" },
});
