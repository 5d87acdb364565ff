import { useCallback } from "react";
import { useLogging } from "./useLogging";

/** Gives a stable function that logs one use of a product, now. */
export const useLogUse = () => {
  const { one } = useLogging();
  return useCallback((productId) => one(productId), [one]);
};
