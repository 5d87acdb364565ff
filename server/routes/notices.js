import { noticesAfter } from "../db/notices.js";

const PAGE_SIZE = 1000;
const CURSOR = /^\d{0,16}$/;

export const noticesRoutes = async (app, { db }) => {
  app.get("/notices", async ({ query: { since = "" } }) => {
    if (CURSOR.test(since)) return noticesAfter(db, Number(since), PAGE_SIZE);
    throw Object.assign(new Error("since must be empty or the cursor of an earlier answer."), { statusCode: 400 });
  });
};
