import { useMemo } from "react";
import { useSelector } from "react-redux";
import { routineUseId } from "../../rules/routines";
import { readLoggedUses, selectSteps } from "../../store/slices/routines.slice";
import { selectUseSummaries } from "../../store/slices/uses.slice";
import { useStoredValue } from "../hooks/useStoredValue";

/** A routine's `steps`, and the `uses` that it has logged for them on a day. */
export const useRoutine = (slot, day) => {
  const steps = useSelector((state) => selectSteps(state, slot));
  const ids = useMemo(() => steps.map(({ id }) => routineUseId(slot, id, day)), [steps, slot, day]);
  const query = useMemo(() => readLoggedUses(ids), [ids]);
  // A failed read shows the routine as not done, which is harmless: logging it again adds nothing twice.
  const { value = [] } = useStoredValue(query, useSelector(selectUseSummaries));
  // The last answer stays while the next is read, and may be about another day.
  const uses = value.filter(({ id }) => ids.includes(id));
  return { slot, day, steps, uses, done: steps.length > 0 && uses.length === steps.length };
};
