import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useFormat } from "../../components/app/useFormat";
import { Button } from "../../components/controls/Button";
import { Section } from "../../components/layout/Section";
import { selectUsedProductCount } from "../../store/slices/uses.slice";
import { repeatDay } from "../../store/usageActions";
import { addDays } from "../../utils/days";
import { useLogging } from "../hooks/useLogging";

export const DayHeading = ({ day, lastDay, today }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { many } = useLogging();
  const count = useSelector((state) => selectUsedProductCount(state, day));
  const repeat = lastDay && (
    <Button
      compact
      kind="quiet"
      title={
        lastDay === addDays(today, -1)
          ? t("uses.today.sameAsYesterday")
          : t("uses.today.sameAs", { day: format.day(lastDay, "short") })
      }
      onPress={() => many(repeatDay(lastDay, day))}
    />
  );
  return <Section title={t("uses.today.used", { count })} action={repeat} />;
};
