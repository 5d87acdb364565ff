import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/controls/Icon";
import { Text } from "../../components/controls/Text";
import { colors, radii, space } from "../../data/theme";
import { SLOT_ICONS } from "../../rules/routines";
import { DoneButton } from "./DoneButton";
import { useRoutine } from "./useRoutine";

/** Like a Row, except that its button drops below the words when large text leaves no room beside them. */
export const RoutineShortcut = ({ slot, day }) => {
  const { t } = useTranslation();
  const routine = useRoutine(slot, day);
  const { steps, done } = routine;
  return (
    <View style={[styles.row, done && styles.done]}>
      <View style={styles.about}>
        <Icon name={done ? "check-circle" : SLOT_ICONS[slot]} />
        <View style={styles.words}>
          <Text variant="strong">{t(`planning.routines.tabs.${slot}`)}</Text>
          <Text variant="small" muted>
            {t(done ? "planning.routines.stepsLogged" : "planning.routines.steps", { count: steps.length })}
          </Text>
        </View>
      </View>
      <DoneButton compact routine={routine} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.sm,
    padding: space.sm,
    borderRadius: radii.card,
    backgroundColor: colors.input,
  },
  done: { backgroundColor: colors.row },
  about: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: space.sm, paddingLeft: space.xs },
  words: { flexShrink: 1 },
});
