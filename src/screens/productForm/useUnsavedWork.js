import { useEffect, useRef, useState } from "react";
import { useDispatch } from "react-redux";
import { abandonForm, changedValues, keepDraft } from "../../store/productFormActions";
import { useLeaveGuard } from "../hooks/useLeaveGuard";

/** Keeps a draft of what is typed, and asks before it is thrown away. Gives `finish(go)`, for once it is saved. */
export const useUnsavedWork = ({ key, base, initial, draft }, { subscribe, getValues }) => {
  const dispatch = useDispatch();
  const [unsaved, setUnsaved] = useState(!!draft);
  const finished = useRef(false);
  const leave = useLeaveGuard(unsaved, () => dispatch(abandonForm(key, getValues("photos"))));

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          if (finished.current) return;
          const changed = changedValues(values, initial);
          const hasChanges = Object.keys(changed).length > 0;
          // A new form starts from whatever was last saved or browsed, which may differ when its draft comes back.
          const { brand, category, storage, currency } = values;
          const start = hasChanges && !base.id && { brand, category, storage, currency };
          setUnsaved(hasChanges);
          dispatch(keepDraft(key, { ...start, ...changed }));
        },
      }),
    [subscribe, base.id, initial, key, dispatch]
  );

  return (go) => {
    finished.current = true;
    leave(go);
  };
};
