import { DayPicker } from "../controls/DayPicker";

/** A DayPicker for `ask.custom`, which keeps the first answer: the day, or undefined when it is closed without one. */
export const DayDialog = ({ onAnswer, ...picker }) => (
  <DayPicker {...picker} onPick={onAnswer} onClose={() => onAnswer(undefined)} />
);
