import { useCallback } from "react";
import { useDispatch } from "react-redux";
import { useErrorText } from "../../components/app/useErrorText";
import { useToast } from "../../components/feedback/Toasts";
import { PLAN_LIMIT, PLAN_NEEDED } from "../../rules/plan";
import { upgradeOffered } from "../../store/slices/plan.slice";

/** Dispatches a thunk and resolves `{ ok, value }`. A failure is shown; one caused by the plan opens Upgrade. */
export const useAttempt = () => {
  const dispatch = useDispatch();
  const toast = useToast();
  const errorText = useErrorText();
  return useCallback(
    async (thunk) => {
      try {
        return { ok: true, value: await dispatch(thunk) };
      } catch (error) {
        if (error?.key === PLAN_LIMIT) dispatch(upgradeOffered("unlimitedProducts"));
        else if (error?.key === PLAN_NEEDED) dispatch(upgradeOffered(error.values.feature));
        else toast({ message: errorText(error), failed: true });
        if (!error?.key) console.warn(error);
        return { ok: false, error };
      }
    },
    [dispatch, toast, errorText]
  );
};
