import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { useAsk } from "../../components/feedback/Dialogs";
import { abandonForm, changedValues, keepDraft } from "../../store/productFormActions";

/** Keeps a draft of what is typed, and asks before it is thrown away. Call the function it gives once it is saved. */
export const useUnsavedWork = ({ key, initial, draft }, { subscribe, getValues }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const ask = useAsk();
  const [unsaved, setUnsaved] = useState(!!draft);
  const saved = useRef(false);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          if (saved.current) return;
          const changed = changedValues(values, initial);
          setUnsaved(Object.keys(changed).length > 0);
          dispatch(keepDraft(key, changed));
        },
      }),
    [subscribe, initial, key, dispatch]
  );

  usePreventRemove(unsaved, async ({ data: { action } }) => {
    if (!saved.current) {
      const question = {
        title: t("common.discardTitle"),
        confirm: t("common.discard"),
        cancel: t("common.keepEditing"),
      };
      if (!(await ask.confirm({ ...question, destructive: true }))) return;
      await dispatch(abandonForm(key, getValues("photos")));
    }
    navigation.dispatch(action);
  });

  return () => {
    saved.current = true;
  };
};
