import { createSlice } from "@reduxjs/toolkit";

export const backupsSlice = createSlice({
  name: "backups",
  // `list` is null until it has been read.
  initialState: { list: null, dailyFailed: false },
  reducers: {
    backupsListed: (state, { payload }) => ({ ...state, list: payload }),
    dailyBackupEnded: (state, { payload }) => ({ ...state, dailyFailed: payload.failed }),
  },
});

export const { backupsListed, dailyBackupEnded } = backupsSlice.actions;

export const selectBackups = (state) => state.backups.list;
export const selectDailyBackupFailed = (state) => state.backups.dailyFailed;

export const listBackups =
  () =>
  async (dispatch, _, { db }) =>
    dispatch(backupsListed(await db.read(db.backups.list))).payload;
