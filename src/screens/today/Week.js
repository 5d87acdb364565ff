import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual, useSelector } from "react-redux";
import { Button } from "../../components/controls/Button";
import { WeekStrip } from "../../components/uses/WeekStrip";
import { weekHolding } from "../../rules/calendar";
import { selectOutsideChanges, selectUsedProductCount } from "../../store/slices/uses.slice";
import { loadDayCounts } from "../../store/usageQueries";
import { useLogQuery } from "../hooks/useLogQuery";

export const Week = ({ day, today, onSelect }) => {
  const { t } = useTranslation();
  const days = useMemo(() => weekHolding(day, today), [day, today]);
  useLogQuery(
    useMemo(() => loadDayCounts(days), [days]),
    useSelector(selectOutsideChanges)
  );
  const counts = useSelector((state) => days.map((each) => selectUsedProductCount(state, each)), shallowEqual);
  return (
    <>
      <WeekStrip days={days} counts={counts} selected={day} onSelect={onSelect} />
      {!days.includes(today) && (
        <Button compact kind="pale" title={t("uses.today.backToToday")} onPress={() => onSelect(today)} />
      )}
    </>
  );
};
