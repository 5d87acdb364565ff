import { useMemo } from "react";
import { useSelector } from "react-redux";
import { selectUseSummary } from "../../store/slices/uses.slice";
import { readUseDays } from "../../store/usageQueries";
import { useStoredValue } from "./useStoredValue";

const NONE = [];

/** The days on which a product was used, as a list of `[day, count]` and as `counts` by day. */
export const useUseDays = (productId) => {
  const summary = useSelector((state) => selectUseSummary(state, productId));
  const {
    value: days = NONE,
    failed,
    retry,
  } = useStoredValue(
    useMemo(() => readUseDays(productId), [productId]),
    summary
  );
  return { days, counts: useMemo(() => Object.fromEntries(days), [days]), summary, failed, retry };
};
