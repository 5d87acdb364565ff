import { combineSlices, createDynamicMiddleware } from "@reduxjs/toolkit";
import { appSlice } from "./slices/app.slice.js";
import { backupsSlice } from "./slices/backups.slice.js";
import { browseSlice } from "./slices/browse.slice.js";
import { heatSlice } from "./slices/heat.slice.js";
import { noticesSlice } from "./slices/notices.slice.js";
import { planSlice } from "./slices/plan.slice.js";
import { recordsSlice } from "./slices/records.slice.js";
import { remindersSlice } from "./slices/reminders.slice.js";
import { settingsSlice } from "./slices/settings.slice.js";
import { syncSlice } from "./slices/sync.slice.js";
import { usesSlice } from "./slices/uses.slice.js";

export const reducer = combineSlices(
  appSlice,
  settingsSlice,
  planSlice,
  recordsSlice,
  browseSlice,
  usesSlice,
  heatSlice,
  remindersSlice,
  noticesSlice,
  backupsSlice,
  syncSlice
);

/** For middleware that joins the store after launch. */
export const lateMiddleware = createDynamicMiddleware();
