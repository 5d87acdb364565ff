import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useFormat } from "../../components/app/useFormat";
import { selectIsHintHidden } from "../../store/slices/heat.slice";
import { dayOf } from "../../utils/days";
import { useTemperature } from "./useTemperature";
import { useWeather } from "./useWeather";

const listOf = (t, [first, second, ...rest]) => {
  if (!second) return first;
  return rest.length > 0
    ? t("heat.places.more", { first, second, count: rest.length })
    : t("heat.places.two", { first, second });
};

/** The hint's `level` and its words for `count` opened products in the named places, or null when none is due. */
export const useHeatHint = (count, placeNames) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { degrees } = useTemperature();
  const { reading, level, now } = useWeather();
  const isHidden = useSelector(selectIsHintHidden);
  if (!level || isHidden || count === 0) return null;

  const { tempC, high } = reading;
  const title =
    level === "hot"
      ? t("heat.hint.hot", { temperature: degrees(tempC) })
      : t(dayOf(high.at) < dayOf(now) ? "heat.hint.wasHotYesterday" : "heat.hint.wasHotToday", {
          temperature: degrees(high.tempC),
          time: format.time(high.at),
        });
  const products = t("heat.hint.products", { count, places: listOf(t, placeNames) });
  return { level, title, products, label: t(`heat.hint.${level}Label`, { title, products }) };
};
