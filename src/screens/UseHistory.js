import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";
import { useFormat } from "../components/app/useFormat";
import { Button } from "../components/controls/Button";
import { Text } from "../components/controls/Text";
import { Busy } from "../components/feedback/Busy";
import { useAsk } from "../components/feedback/Dialogs";
import { EmptyState } from "../components/feedback/EmptyState";
import { List } from "../components/layout/List";
import { Screen } from "../components/layout/Screen";
import { Section } from "../components/layout/Section";
import { DayDialog } from "../components/uses/DayDialog";
import { ReadFailure } from "../components/uses/ReadFailure";
import { useUsageText } from "../components/uses/useUsageText";
import { firstDayOf, lastDayOf } from "../rules/calendar";
import { isActive } from "../rules/product";
import { selectToday } from "../store/slices/app.slice";
import { selectProduct } from "../store/slices/products.slice";
import { selectUseCount } from "../store/slices/uses.slice";
import { readUses } from "../store/usageQueries";
import { isDay, monthOf } from "../utils/days";
import { useLogging } from "./hooks/useLogging";
import { useStoredValue } from "./hooks/useStoredValue";
import { useUseDays } from "./hooks/useUseDays";
import { MonthCalendar } from "./useHistory/MonthCalendar";
import { UseRow } from "./useHistory/UseRow";

const PAGE = 50;

const monthView = (month) => ({ month, day: null, limit: PAGE });
const dayView = (day) => ({ month: monthOf(day), day, limit: PAGE });

export const UseHistory = ({ route: { params } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const usageText = useUsageText();
  const ask = useAsk();
  const { one } = useLogging();
  const { id } = params;
  const today = useSelector(selectToday);
  const product = useSelector((state) => selectProduct(state, id));
  const count = useSelector((state) => selectUseCount(state, id));
  const { counts, summary, ...calendar } = useUseDays(id);
  const canAdd = !!product && isActive(product);

  const [view, setView] = useState(() =>
    isDay(params.day) && params.day <= today
      ? dayView(params.day)
      : monthView(monthOf((!canAdd && summary?.lastDay) || today))
  );
  const { month, day, limit } = view;
  const toggleDay = useCallback(
    (chosen) => setView((now) => (now.day === chosen ? monthView(now.month) : dayView(chosen))),
    []
  );

  // The present month sets no end, so a use from a time zone ahead of this one is listed too.
  const isPresent = month >= monthOf(today);
  const query = useMemo(
    () => readUses(id, day ? { from: day, to: day, limit } : { to: isPresent ? undefined : lastDayOf(month), limit }),
    [id, day, month, isPresent, limit]
  );
  const { value: uses, failed, retry } = useStoredValue(query, summary);

  const add = async () => {
    const chosen = day ?? (await ask.custom(DayDialog, { title: t("uses.history.add"), value: today, max: today }));
    if (chosen && (await one(id, chosen))) setView(dayView(chosen));
  };

  if (!product || product.deletedAt) {
    return (
      <Screen title={t("uses.history.title")}>
        <EmptyState icon="magnify" title={t("uses.history.missing")} />
      </Screen>
    );
  }
  const listTitle = isPresent
    ? t("uses.history.newest")
    : t("uses.history.upTo", { month: format.day(firstDayOf(month), "month") });
  return (
    <Screen
      scroll={false}
      title={t("uses.history.title")}
      top={
        <View>
          <Text variant="smallStrong" centered numberOfLines={2}>
            {product.name}
          </Text>
          <Text variant="small" centered>
            {usageText(product, count)}
          </Text>
        </View>
      }
      footer={
        canAdd && (
          <Button
            title={day ? t("uses.history.addOn", { day: format.day(day, "short") }) : t("uses.history.add")}
            onPress={add}
          />
        )
      }
    >
      <List
        data={uses}
        renderItem={({ item }) => <UseRow use={item} name={product.name} />}
        onEndReached={() => uses?.length === limit && setView({ ...view, limit: limit + PAGE })}
        header={
          <>
            {calendar.failed && <ReadFailure onRetry={calendar.retry} />}
            <MonthCalendar
              month={month}
              counts={counts}
              today={today}
              selected={day}
              onMonth={(next) => setView(monthView(next))}
              onDay={toggleDay}
            />
            <Section
              small
              title={day ? format.day(day) : listTitle}
              action={day && <Button kind="link" title={t("uses.history.showAll")} onPress={() => toggleDay(day)} />}
            />
          </>
        }
        empty={
          failed ? (
            <ReadFailure onRetry={retry} />
          ) : uses ? (
            <Text muted>{t(day ? "uses.history.noneOnDay" : "uses.history.noneYet")}</Text>
          ) : (
            <Busy />
          )
        }
      />
    </Screen>
  );
};
