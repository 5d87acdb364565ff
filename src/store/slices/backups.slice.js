import { createSlice } from "@reduxjs/toolkit";

export const backupsSlice = createSlice({ name: "backups", initialState: {}, reducers: {} });
