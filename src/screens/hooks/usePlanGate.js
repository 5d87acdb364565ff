import { useDispatch, useSelector } from "react-redux";
import { selectAllows, upgradeOffered } from "../../store/slices/plan.slice";

/** `guard(action)` gives a handler that runs the action, or opens Upgrade when the plan lacks the feature. */
export const usePlanGate = (feature) => {
  const dispatch = useDispatch();
  const allowed = useSelector((state) => selectAllows(state, feature));
  const offer = () => dispatch(upgradeOffered(feature));
  return { allowed, offer, guard: (action) => (allowed ? action : offer) };
};
