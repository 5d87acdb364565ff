import { useState } from "react";
import { chooseSheet } from "../store/importActions";
import { useLongWork } from "./hooks/useLongWork";
import { ImportDone } from "./import/ImportDone";
import { ImportPreview } from "./import/ImportPreview";
import { ImportStart } from "./import/ImportStart";
import { useSheetChoices } from "./import/useSheetChoices";

export const Import = ({ navigation }) => {
  const { run, work, failure } = useLongWork();
  const choices = useSheetChoices();
  const [result, setResult] = useState(null);

  const startAgain = () => {
    setResult(null);
    choices.open(null);
  };

  const choose = async () => {
    const { value: file } = await run("reading", chooseSheet);
    if (file) choices.open(file);
  };

  if (!choices.file) return <ImportStart isReading={work?.progress != null} failure={failure} onChoose={choose} />;
  if (!result) return <ImportPreview choices={choices} onImported={setResult} onStartAgain={startAgain} />;
  return (
    <ImportDone
      result={result}
      onUndone={() => setResult(null)}
      onStartAgain={startAgain}
      onFinish={() => navigation.popTo("Collection")}
    />
  );
};
