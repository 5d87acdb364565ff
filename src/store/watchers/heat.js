import { checkHeat, refreshHeat } from "../heatCheck.js";
import { appResumed } from "../slices/app.slice.js";
import { selectNeedsWeather } from "../slices/heat.slice.js";
import { recordsCommitted } from "../slices/records.slice.js";
import { selectSettings, settingsChanged } from "../slices/settings.slice.js";

// A check reports its own failures. What is left is a failed save of it, which the next check makes up for.
const run =
  (thunk) =>
  (_, { dispatch }) =>
    dispatch(thunk()).catch((error) => console.warn("The heat check was not saved.", error));

export const watchHeat = (listen) => {
  listen({ actionCreator: appResumed, effect: run(refreshHeat) });
  listen({
    predicate: (action, state, before) =>
      (recordsCommitted.match(action) || settingsChanged.match(action)) &&
      !selectNeedsWeather(before) &&
      selectNeedsWeather(state),
    effect: run(refreshHeat),
  });
  listen({
    predicate: (_, state, before) => selectSettings(state).serverUrl !== selectSettings(before).serverUrl,
    effect: run(checkHeat),
  });
};
