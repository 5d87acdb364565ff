import { useTranslation } from "react-i18next";
import { shallowEqual, useSelector } from "react-redux";
import { Button } from "../../components/controls/Button";
import { WeekStrip } from "../../components/uses/WeekStrip";
import { selectUsedProductCount } from "../../store/slices/uses.slice";

export const Week = ({ days, day, today, onSelect }) => {
  const { t } = useTranslation();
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
