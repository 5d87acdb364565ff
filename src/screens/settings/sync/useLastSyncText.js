import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useFormat } from "../../../components/app/useFormat";
import { selectToday } from "../../../store/slices/app.slice";
import { selectSync } from "../../../store/slices/sync.slice";
import { dayOf } from "../../../utils/days";

export const useLastSyncText = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useSelector(selectToday);
  const { running, lastSyncAt } = useSelector(selectSync);
  if (running) return t("sync.state.running");
  if (!lastSyncAt) return t("sync.state.never");
  const day = dayOf(lastSyncAt);
  return t(day === today ? "sync.state.today" : "sync.state.earlier", {
    day: format.day(day),
    time: format.time(lastSyncAt),
  });
};
