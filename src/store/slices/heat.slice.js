import { createSlice } from "@reduxjs/toolkit";

export const heatSlice = createSlice({ name: "heat", initialState: {}, reducers: {} });
