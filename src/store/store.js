import { configureStore, createListenerMiddleware } from "@reduxjs/toolkit";
import { lateMiddleware, reducer } from "./reducer.js";

/** `services` is `{ db, device, http, clock }`. Thunks and listeners receive it as their extra argument. */
export const createStore = (services) => {
  const listeners = createListenerMiddleware({ extra: services });
  const store = configureStore({
    reducer,
    middleware: (defaults) =>
      // The development checks walk the whole collection on every action.
      defaults({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(lateMiddleware.middleware),
  });
  return { ...store, listen: listeners.startListening, stopListening: listeners.clearListeners };
};
