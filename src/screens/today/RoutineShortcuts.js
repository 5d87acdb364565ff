import { StyleSheet, View } from "react-native";
import { shallowEqual, useSelector } from "react-redux";
import { space } from "../../data/theme";
import { SLOTS } from "../../rules/routines";
import { selectAllows } from "../../store/slices/plan.slice";
import { selectSteps } from "../../store/slices/routines.slice";
import { RoutineShortcut } from "../routines/RoutineShortcut";

const selectFilledSlots = (state) =>
  selectAllows(state, "routines") ? SLOTS.filter((slot) => selectSteps(state, slot).length > 0) : [];

export const RoutineShortcuts = ({ day }) => {
  const slots = useSelector(selectFilledSlots, shallowEqual);
  return (
    slots.length > 0 && (
      <View style={styles.shortcuts}>
        {slots.map((slot) => (
          <RoutineShortcut key={slot} slot={slot} day={day} />
        ))}
      </View>
    )
  );
};

const styles = StyleSheet.create({
  shortcuts: { gap: space.sm },
});
