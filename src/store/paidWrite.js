import { requireFeature } from "./slices/plan.slice.js";
import { write } from "./write.js";

/** A write that needs a paid feature. `work(tx, { state, now, newId })` sees the state after every earlier write. */
export const paidWrite =
  (feature, work) =>
  (dispatch, getState, { clock, device }) =>
    dispatch(
      write((tx) => {
        requireFeature(getState(), feature);
        return work(tx, { state: getState(), now: clock.now(), newId: device.newId });
      })
    );
