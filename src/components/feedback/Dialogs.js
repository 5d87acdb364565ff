import { createContext, useContext, useMemo, useState } from "react";
import { Keyboard } from "react-native";
import { ChoiceDialog } from "./ChoiceDialog";
import { ConfirmDialog } from "./ConfirmDialog";
import { PromptDialog } from "./PromptDialog";

const AskContext = createContext(null);

/**
 * `confirm` resolves true or false. `choose` and `prompt` resolve the answer, or undefined when closed.
 * `custom(Dialog, props)` shows any sheet that calls its `onAnswer` prop.
 */
export const useAsk = () => useContext(AskContext);

let nextKey = 0;

export const Dialogs = ({ children }) => {
  const [waiting, setWaiting] = useState([]);

  const ask = useMemo(() => {
    const open = new Set();
    const custom = (Dialog, props) =>
      new Promise((resolve) => {
        // A second tap can land before the first one's dialog paints.
        if ([...open].some((other) => other.Dialog === Dialog && other.title === props?.title))
          return resolve(undefined);
        const question = { Dialog, title: props?.title };
        open.add(question);
        const key = nextKey++;
        const onAnswer = (answer) => {
          open.delete(question);
          setWaiting((dialogs) => dialogs.filter((dialog) => dialog.key !== String(key)));
          resolve(answer);
        };
        Keyboard.dismiss();
        setWaiting((dialogs) => [...dialogs, <Dialog key={key} {...props} onAnswer={onAnswer} />]);
      });
    return {
      custom,
      confirm: (props) => custom(ConfirmDialog, props),
      choose: (props) => custom(ChoiceDialog, props),
      prompt: (props) => custom(PromptDialog, props),
    };
  }, []);

  return (
    <AskContext value={ask}>
      {children}
      {waiting}
    </AskContext>
  );
};
