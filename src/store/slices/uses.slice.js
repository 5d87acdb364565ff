import { createSlice } from "@reduxjs/toolkit";

export const usesSlice = createSlice({ name: "uses", initialState: {}, reducers: {} });

export const selectUseCount = (state, productId) => state.records.useSummary[productId]?.count ?? 0;
