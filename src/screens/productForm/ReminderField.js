import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/controls/Button";
import { Choices } from "../../components/controls/Choices";
import { Field } from "../../components/controls/Field";
import { Text } from "../../components/controls/Text";
import { space } from "../../data/theme";
import { FREE_DAYS, intervalOf, isFreeChoice, reminderChoiceProblem, scheduleOf } from "../../rules/reminders";
import { usePlanGate } from "../hooks/usePlanGate";

const DEFAULT_DAYS_BEFORE = 14;

const optionOf = (value, typing) => {
  if (!value) return "none";
  if (value.kind === "beforeUseBy") return "beforeUseBy";
  return typing || !isFreeChoice(value) ? "custom" : value.kind;
};

/** `value` is a reminder choice. The present one is always offered, so a new category or a lapse never drops it. */
export const ReminderField = ({ value, onChange, error, category }) => {
  const { t } = useTranslation();
  const { allowed, offer } = usePlanGate("flexibleReminders");
  // Keeps the field open while "300" passes through "30".
  const [typing, setTyping] = useState(false);
  const selected = optionOf(value, typing);
  const usual = category === "tool" ? "cleaning" : "review";
  const isFlexible = selected === "custom" || selected === "beforeUseBy";

  const free = [...new Set(["none", usual, ...(isFlexible ? [] : [selected])])];
  const options = [
    ...free.map((option) => ({ value: option })),
    ...["custom", "beforeUseBy"].map((option) => ({
      value: option,
      ...(!allowed && option !== selected && { disabled: true, icon: "lock-outline" }),
    })),
  ].map((option) => ({ ...option, title: t(`reminders.field.options.${option.value}`) }));

  const choose = (option) => {
    if (option === selected) return;
    setTyping(option === "custom");
    const kind = option === "custom" ? usual : option;
    onChange(option === "none" ? null : { kind, days: String(FREE_DAYS[kind] ?? DEFAULT_DAYS_BEFORE) });
  };

  const type = (days) => {
    setTyping(true);
    onChange({ ...value, days });
  };

  const summary =
    value &&
    !reminderChoiceProblem(value) &&
    t(`reminders.schedule.${value.kind}`, { count: intervalOf(scheduleOf(value)) });

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="small" muted>
        {t("reminders.field.label")}
      </Text>
      <Choices label={t("reminders.field.label")} options={options} value={selected} onChange={choose} />
      {isFlexible && allowed ? (
        <Field
          label={t(selected === "custom" ? "reminders.field.interval" : "reminders.field.daysBefore")}
          value={value.days}
          onChangeText={type}
          inputMode="numeric"
          style={styles.days}
          hint={summary}
          error={error}
        />
      ) : (
        !!summary && (
          <Text variant="caption" muted>
            {summary}
          </Text>
        )
      )}
      {!allowed && <Button kind="link" title={t("reminders.field.upgrade")} onPress={offer} style={styles.upgrade} />}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: space.xs },
  days: { paddingTop: space.sm },
  upgrade: { alignSelf: "flex-start" },
});
