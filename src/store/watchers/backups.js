import { backUpIfDue } from "../backups/backupActions.js";
import { OUTBOX } from "../outbox.js";
import { appResumed } from "../slices/app.slice.js";

export const watchBackups = (listen) =>
  listen({
    actionCreator: appResumed,
    effect: async ({ payload }, { dispatch, extra: { device } }) => {
      // A folder that cannot be emptied now is tried again at the next launch.
      if (payload?.launch) await device.files.removeFolder(OUTBOX).catch(() => {});
      await dispatch(backUpIfDue());
    },
  });
