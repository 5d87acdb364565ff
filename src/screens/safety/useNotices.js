import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { useFormat } from "../../components/app/useFormat";
import { markNoticesSeen } from "../../store/noticeMatching";
import { selectNotices } from "../../store/slices/notices.slice";
import { dayOf } from "../../utils/days";

/** How the check stands. `isClear` is true only when an empty list really means that nothing matched. */
export const useNoticeCheck = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { checkedAt, check, matching, total } = useSelector(selectNotices);
  const busy = check === "working" || matching === "working";
  const problem = matching === "failed" ? matching : check;
  const unchecked = t(busy ? "notices.checking" : "notices.notChecked");
  return {
    busy,
    total,
    isClear: checkedAt !== null && matching === "done",
    problem: busy || problem === "idle" ? null : t(`notices.problems.${problem}`),
    status: checkedAt
      ? t("notices.lastChecked", { date: format.day(dayOf(checkedAt)), time: format.time(checkedAt) })
      : unchecked,
  };
};

/** Marks matches as seen once they are shown. Gives `isNew(match)`, which stays true while the screen is open. */
export const useNewMatches = (matches) => {
  const dispatch = useDispatch();
  const focused = useIsFocused();
  const [newIds, setNewIds] = useState(() => new Set());
  const arrived = matches.filter(({ id, seen }) => !seen && !newIds.has(id));
  if (arrived.length > 0) setNewIds(new Set([...newIds, ...arrived.map(({ id }) => id)]));

  useEffect(() => {
    const unseen = matches.filter(({ seen }) => !seen);
    // If this fails they stay marked as new, which loses nothing.
    if (focused && unseen.length > 0) dispatch(markNoticesSeen(unseen)).catch(() => {});
  }, [matches, focused, dispatch]);

  return ({ id }) => newIds.has(id);
};
