import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormat } from "../../components/app/useFormat";
import { IconButton } from "../../components/controls/IconButton";
import { Badge } from "../../components/feedback/Badge";
import { SwipeRow } from "../../components/planning/SwipeRow";
import { colors, space } from "../../data/theme";
import { intervalOf, kindOf } from "../../rules/reminders";
import { markReminderDone, snoozeReminder } from "../../store/reminderActions";
import { daysBetween } from "../../utils/days";
import { useUndoable } from "../hooks/useUndoable";
import { ProductRow } from "../shared/ProductRow";

const badgeFor = (t, days) => {
  if (days < 0) return { tone: "bad", title: t("reminders.overdue", { count: -days }) };
  if (days === 0) return { tone: "warn", title: t("reminders.dueToday") };
  return { tone: "good", title: days === 1 ? t("reminders.dueTomorrow") : t("reminders.dueIn", { count: days }) };
};

export const ReminderRow = ({ entry: { reminder, product, dueDay }, today }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const undoable = useUndoable();
  const { name } = product;
  const kind = kindOf(reminder);
  const task = kind === "cleaning" ? "cleaning" : "review";

  const detail = t(`reminders.schedule.${kind}`, { count: intervalOf(reminder) });
  const open = () => navigation.navigate("Product", { id: product.id });
  if (!dueDay) return <ProductRow quiet product={product} detail={detail} onPress={open} />;

  const markDone = () => undoable(markReminderDone(reminder.id), () => t(`reminders.${task}.finished`, { name }));
  const snooze = () =>
    undoable(snoozeReminder(reminder.id), (result) =>
      t("reminders.snoozed", { name, date: format.day(result.snoozedUntil, "short") })
    );

  return (
    <SwipeRow
      testID={reminder.id}
      right={{ icon: "check", tone: "good", title: t(`reminders.${task}.swipe`), onSwipe: markDone }}
      left={{ icon: "alarm-snooze", tone: "warn", title: t("reminders.snooze"), onSwipe: snooze }}
    >
      {(atRest) => (
        <ProductRow
          product={product}
          detail={detail}
          onPress={atRest(open)}
          actions={
            <View style={styles.actions}>
              <IconButton
                icon="check"
                fill={colors.blush}
                label={t(`reminders.${task}.mark`, { name })}
                onPress={atRest(markDone)}
              />
              <IconButton icon="alarm-snooze" label={t("reminders.snoozeProduct", { name })} onPress={atRest(snooze)} />
            </View>
          }
        >
          <View style={styles.badge}>
            <Badge {...badgeFor(t, daysBetween(today, dueDay))} />
          </View>
        </ProductRow>
      )}
    </SwipeRow>
  );
};

const styles = StyleSheet.create({
  actions: { paddingVertical: space.sm },
  badge: { flexDirection: "row", paddingTop: space.xs },
});
