import { StyleSheet } from "react-native";
import { Chip } from "./Chip";
import { ChipRow } from "./ChipRow";
import { textScale } from "./textScale";

/** One of `options`, `[{ value, title, icon, disabled }]`, as radios or `tabs`. With `fill` they share the width. */
export const Choices = ({ label, options, value, onChange, tabs, fill = tabs, scroll, style }) => (
  <ChipRow role={tabs ? "tablist" : "radiogroup"} aria-label={label} scroll={scroll} style={style}>
    {options.map(({ value: option, ...chip }) => (
      <Chip
        key={String(option)}
        role={tabs ? "tab" : "radio"}
        selected={option === value}
        onPress={() => onChange(option)}
        style={fill && styles.filling}
        {...chip}
      />
    ))}
  </ChipRow>
);

const styles = StyleSheet.create({
  filling: { flexGrow: 1, minWidth: 80 * textScale },
});
