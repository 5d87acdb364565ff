import { useCallback, useMemo, useState } from "react";
import { useBackButton } from "../../components/app/useBackButton";
import { toggled } from "../../utils/collections";

/** `ids` is null until selecting starts. Only `shown` products count, so no action reaches one that is out of sight. */
export const useSelection = (shown) => {
  const [ids, setIds] = useState(null);
  const products = useMemo(() => (ids ? shown.filter(({ id }) => ids.has(id)) : []), [ids, shown]);
  const toggle = useCallback((id) => setIds((current) => new Set(toggled([...(current ?? [])], id))), []);
  const end = useCallback(() => setIds(null), []);
  useBackButton(ids && end);
  return {
    ids,
    products,
    toggle,
    end,
    start: () => setIds(new Set()),
    toggleAll: () => setIds(new Set(products.length === shown.length ? [] : shown.map(({ id }) => id))),
  };
};
