import { dayOf } from "../utils/days.js";
import { cacheNotices, matchNotices } from "./noticeMatching.js";
import { callBackend } from "./services/backendApi.js";
import { isNoticePage, noticePage } from "./services/noticesApi.js";
import { noticesChanged, selectNotices } from "./slices/notices.slice.js";
import { selectSettings } from "./slices/settings.slice.js";

const CHECKED_AT = "notices.checkedAt";
const CURSOR = "notices.cursor";

/** Gives "idle" once this device holds all of the server's notices, and otherwise what stood in the way. */
const download = async (dispatch, db, server) => {
  const stored = await db.read((tx) => tx.getMeta(CURSOR));
  let since = stored?.server === server ? stored.since : "";
  for (;;) {
    const page = await dispatch(callBackend(noticePage, since)).catch(() => null);
    if (!isNoticePage(page) || (page.hasMore && page.cursor === since)) return "unreachable";
    if (page.total === 0) return "empty";
    await dispatch(cacheNotices(page.items, (tx) => tx.setMeta(CURSOR, { server, since: page.cursor })));
    if (!page.hasMore) return "idle";
    since = page.cursor;
  }
};

/** Shows what is cached, then fetches new notices unless a check has already succeeded today. Never rejects. */
export const checkNotices =
  () =>
  async (dispatch, getState, { db, clock }) => {
    if (selectNotices(getState()).check === "working") return;
    const finish = (state) => void dispatch(noticesChanged(state));
    dispatch(noticesChanged({ check: "working" }));
    try {
      const lastCheck = await db.read((tx) => tx.getMeta(CHECKED_AT));
      dispatch(noticesChanged({ checkedAt: lastCheck }));
      if (selectNotices(getState()).matching !== "done") await dispatch(matchNotices());
      if (lastCheck && dayOf(lastCheck) === dayOf(clock.now())) return finish({ check: "idle" });

      const check = await download(dispatch, db, selectSettings(getState()).serverUrl);
      // The pages that came before a lost connection are worth matching too.
      if (!(await dispatch(matchNotices()))) return finish({ check: "failed" });
      if (check !== "idle") return finish({ check });
      const checkedAt = clock.now();
      await db.write((tx) => tx.setMeta(CHECKED_AT, checkedAt));
      finish({ check, checkedAt });
    } catch {
      finish({ check: "failed" });
    }
  };
