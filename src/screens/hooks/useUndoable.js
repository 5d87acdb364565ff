import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useToast } from "../../components/feedback/Toasts";
import { useAttempt } from "./useAttempt";

/** Runs a thunk that gives `{ undo }`, then shows `describe(result)` with Undo. Resolves whether it worked. */
export const useUndoable = () => {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const toast = useToast();
  return useCallback(
    async (thunk, describe, otherActions = []) => {
      const { ok, value } = await attempt(thunk);
      if (ok)
        toast({
          message: describe(value),
          actions: [...otherActions, { title: t("common.undo"), onPress: () => attempt(value.undo) }],
        });
      return ok;
    },
    [attempt, toast, t]
  );
};
