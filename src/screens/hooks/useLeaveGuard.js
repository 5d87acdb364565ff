import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useAsk } from "../../components/feedback/Dialogs";

/** Asks before a screen with unsaved changes is left. Gives `leave(go)`, which navigates without the question. */
export const useLeaveGuard = (hasChanges, onDiscard) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ask = useAsk();
  const mayLeave = useRef(false);

  const confirmDiscard = () =>
    ask.confirm({
      title: t("common.discardTitle"),
      confirm: t("common.discard"),
      cancel: t("common.keepEditing"),
      destructive: true,
    });

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!mayLeave.current) {
      if (!(await confirmDiscard())) return;
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return (go) => {
    mayLeave.current = true;
    go();
  };
};
