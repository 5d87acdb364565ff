import { dayOf } from "../utils/days.js";

/** Files wait here for the app they were shared with, which may read them later. Each launch empties it. */
export const OUTBOX = "outbox";

export const datedName = (kind, clock) => `makeup-${kind}-${dayOf(clock.now())}`;
