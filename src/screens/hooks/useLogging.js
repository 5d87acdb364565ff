import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";
import { useDevice } from "../../components/app/DeviceContext";
import { useFormat } from "../../components/app/useFormat";
import { useToast } from "../../components/feedback/Toasts";
import { isSmallHours, reachesGoal } from "../../rules/uses";
import { markOpened } from "../../store/productActions";
import { selectProduct } from "../../store/slices/products.slice";
import { selectUseCount } from "../../store/slices/uses.slice";
import { logUses, moveUse } from "../../store/usageActions";
import { groupBy } from "../../utils/collections";
import { addDays, dayOf } from "../../utils/days";
import { useAttempt } from "./useAttempt";
import { useUndoable } from "./useUndoable";

const findReachedGoal = (uses, before, state) => {
  for (const [id, { length }] of groupBy(uses, ({ productId }) => productId)) {
    const count = selectUseCount(before, id);
    if (reachesGoal(selectProduct(state, id), count, count + length)) return selectProduct(state, id);
  }
  return null;
};

/**
 * Logging with its haptic tick, toast, Undo and offers. `one(productId, day)` logs a use, today unless a day is given.
 * `many(thunk, describe)` runs any thunk that gives `{ uses, undo }`. Both resolve whether the write worked.
 */
export const useLogging = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useStore();
  const { haptics } = useDevice();
  const toast = useToast();
  const attempt = useAttempt();
  const undoable = useUndoable();

  return useMemo(() => {
    const many = async (thunk, describe, offersFor) => {
      const before = store.getState();
      haptics.tick();
      const { ok, value, error } = await attempt(thunk);
      if (!ok) {
        haptics.warning();
        if (!error?.key) toast({ message: t("uses.toast.failed"), failed: true });
      } else if (value.uses.length === 0) {
        toast({ message: t("uses.toast.nothingNew") });
      } else {
        const { uses, undo } = value;
        const message = describe?.(uses) ?? t("uses.toast.loggedMany", { count: uses.length });
        const achiever = findReachedGoal(uses, before, store.getState());
        if (achiever) haptics.success();
        toast({
          message: achiever ? t("uses.toast.goalReached", { message, name: achiever.name }) : message,
          actions: [...(offersFor?.(uses) ?? []), { title: t("common.undo"), onPress: () => attempt(undo) }],
        });
      }
      return ok;
    };

    const describeOne = ([{ productId }]) => {
      const product = selectProduct(store.getState(), productId);
      const cost = format.costPerUse(product, selectUseCount(store.getState(), productId));
      return t(product.priceMinor == null ? "uses.toast.logged" : "uses.toast.loggedWithCost", {
        name: product.name,
        cost,
      });
    };

    const offersForOne = ([{ id, productId, day, usedAt }]) => {
      const { status, name } = selectProduct(store.getState(), productId);
      const yesterday = addDays(day, -1);
      return [
        status === "unopened" && {
          title: t("uses.toast.markOpened"),
          onPress: () => undoable(markOpened([productId], day), () => t("uses.toast.opened", { name })),
        },
        isSmallHours(usedAt) &&
          dayOf(usedAt) === day && {
            title: t("uses.toast.countForYesterday"),
            onPress: () =>
              undoable(moveUse(id, yesterday), () => t("uses.toast.moved", { day: format.day(yesterday) })),
          },
      ].filter(Boolean);
    };

    return { many, one: (productId, day) => many(logUses([{ productId }], day), describeOne, offersForOne) };
  }, [t, format, store, haptics, toast, attempt, undoable]);
};
