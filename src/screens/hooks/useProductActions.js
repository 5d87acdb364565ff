import { useTranslation } from "react-i18next";
import { useAsk } from "../../components/feedback/Dialogs";
import { useToast } from "../../components/feedback/Toasts";
import { ARCHIVE_REASONS } from "../../data/categories";
import { TRASH_DAYS } from "../../rules/product";
import {
  archiveProducts,
  deleteProducts,
  editProducts,
  markOpened,
  purgeProducts,
  unarchiveProducts,
  undeleteProducts,
} from "../../store/productActions";
import { useAttempt } from "./useAttempt";
import { useUndoable } from "./useUndoable";

/** What can be done to a list of product ids, with its questions and its Undo. Each resolves whether it was done. */
export const useProductActions = () => {
  const { t } = useTranslation();
  const ask = useAsk();
  const toast = useToast();
  const attempt = useAttempt();
  const undoable = useUndoable();

  const run = (thunk, outcome, actions) =>
    undoable(thunk, ({ count }) => t(`catalogue.done.${outcome}`, { count }), actions);

  const chooseReason = async (ids, selected = ARCHIVE_REASONS[0]) => {
    const options = ARCHIVE_REASONS.map((value) => ({ value, title: t(`catalogue.reasons.${value}`) }));
    const archiveReason = await ask.choose({ title: t("catalogue.whyArchived"), options, selected });
    if (archiveReason)
      await attempt(editProducts(ids, ({ status }) => (status === "archived" ? { archiveReason } : null)));
  };

  const confirmDeletion = (question, count) =>
    ask.confirm({
      destructive: true,
      title: t(`catalogue.${question}.title`, { count }),
      message: t(`catalogue.${question}.message`, { count, days: TRASH_DAYS }),
      confirm: t("common.delete"),
    });

  return {
    chooseReason,
    open: (ids) => run(markOpened(ids), "opened"),
    archive: (ids) =>
      run(archiveProducts(ids, ARCHIVE_REASONS[0]), "archived", [
        { title: t("catalogue.otherReason"), onPress: () => chooseReason(ids) },
      ]),
    unarchive: (ids) => run(unarchiveProducts(ids), "restored"),
    undelete: (ids) => run(undeleteProducts(ids), "restored"),
    remove: async (ids) => (await confirmDeletion("askDelete", ids.length)) && run(deleteProducts(ids), "deleted"),
    purge: async (ids) => {
      if (!(await confirmDeletion("askPurge", ids.length))) return false;
      // An Undo still on screen would have nothing to bring back.
      toast(null);
      return (await attempt(purgeProducts(ids))).ok;
    },
  };
};
