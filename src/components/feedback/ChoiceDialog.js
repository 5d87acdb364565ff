import { Row } from "../controls/Row";
import { Text } from "../controls/Text";
import { Tick } from "../controls/Tick";
import { Sheet } from "./Sheet";

export const ChoiceDialog = ({ title, message, options, selected, onAnswer }) => (
  <Sheet title={title} onClose={() => onAnswer(undefined)}>
    {!!message && <Text>{message}</Text>}
    {options.map(({ value, ...row }) => (
      <Row
        key={String(value)}
        {...(selected === undefined
          ? { end: null }
          : { role: "radio", "aria-checked": value === selected, end: <Tick checked={value === selected} /> })}
        onPress={() => onAnswer(value)}
        {...row}
      />
    ))}
  </Sheet>
);
