import { useFormContext, useWatch } from "react-hook-form";
import { Chip } from "../../components/controls/Chip";
import { ChipRow } from "../../components/controls/ChipRow";
import { nameKey } from "../../utils/text";

const MOST_SHOWN = 8;

/** Chips that fill a text field from `options`, `[{ key, name }]`, narrowed by what has been typed. */
export const Suggestions = ({ name, options, keepAfterChoice }) => {
  const { setValue } = useFormContext();
  const typed = nameKey(useWatch({ name }));
  const chosen = options.find(({ key }) => key === typed);
  if (chosen && !keepAfterChoice) return null;
  const shown = (chosen ? options : options.filter(({ key }) => key.includes(typed))).slice(0, MOST_SHOWN);
  if (chosen && !shown.includes(chosen)) shown.unshift(chosen);
  return (
    shown.length > 0 && (
      <ChipRow scroll>
        {shown.map((option) => (
          <Chip
            key={option.key}
            title={option.name}
            selected={option === chosen}
            onPress={() => setValue(name, option.name, { shouldValidate: true })}
          />
        ))}
      </ChipRow>
    )
  );
};
