import { watchBackups } from "./backups.js";
import { watchFirstScreen } from "./firstScreen.js";
import { watchHeat } from "./heat.js";
import { watchHousekeeping } from "./housekeeping.js";
import { watchNotices } from "./notices.js";
import { watchPhotos } from "./photos.js";
import { watchReminders } from "./reminders.js";
import { watchSync } from "./sync.js";

const WATCHERS = [
  watchHousekeeping,
  watchPhotos,
  watchHeat,
  watchReminders,
  watchNotices,
  watchBackups,
  watchSync,
  watchFirstScreen,
];

/** Starts the work that no screen asks for. It needs the whole collection, and begins after launch so as not to delay it. */
export const startWatchers = (store) => WATCHERS.forEach((watch) => watch(store.listen));
