import { watchBackups } from "./backups.js";
import { watchHeat } from "./heat.js";
import { watchHousekeeping } from "./housekeeping.js";
import { watchNotices } from "./notices.js";
import { watchPhotos } from "./photos.js";
import { watchReminders } from "./reminders.js";
import { watchSync } from "./sync.js";

const WATCHERS = [watchHousekeeping, watchPhotos, watchHeat, watchReminders, watchNotices, watchBackups, watchSync];

/** Starts the work that no screen asks for. It begins after the first screen is up, so it never delays launch. */
export const startWatchers = (store) => WATCHERS.forEach((watch) => watch(store.listen));
