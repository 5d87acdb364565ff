import { isDay } from "../../utils/days.js";
import { backendApi } from "./backendApi.js";

const PAGE_TIMEOUT_MS = 30_000;

const isText = (value) => typeof value === "string";

const isNotice = (item) => isText(item?.sourceId) && isText(item.title) && isDay(item.reportDate);

/** A hotel's sign-in page also answers with status 200. */
export const isNoticePage = (page) => isText(page?.cursor) && Array.isArray(page.items) && page.items.every(isNotice);

export const { noticePage } = backendApi.injectEndpoints({
  endpoints: (build) => ({
    noticePage: build.query({ query: (since) => ({ url: "/notices", params: { since }, timeout: PAGE_TIMEOUT_MS }) }),
  }),
}).endpoints;
