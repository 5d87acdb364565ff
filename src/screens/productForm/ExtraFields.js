import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Choices } from "../../components/controls/Choices";
import { Text } from "../../components/controls/Text";
import { SideBySide } from "../../components/layout/SideBySide";
import { SIZE_UNITS } from "../../data/categories";
import { space } from "../../data/theme";
import { ReminderField } from "./ReminderField";
import { TextEntry } from "./TextEntry";
import { useFormField } from "./useFormField";

const UNITS = SIZE_UNITS.map((value) => ({ value, title: value }));

export const ExtraFields = () => {
  const category = useWatch({ name: "category" });
  const { props: reminder } = useFormField("reminder");
  const { props: unit } = useFormField("sizeUnit");
  return (
    <>
      <ReminderField value={reminder.value} onChange={reminder.onChange} error={reminder.error} category={category} />
      <SideBySide min={150}>
        <TextEntry name="size" inputMode="decimal" />
        <View style={styles.units}>
          <Text aria-hidden variant="small" muted>
            {unit.label}
          </Text>
          <Choices label={unit.label} options={UNITS} value={unit.value} onChange={unit.onChange} />
        </View>
      </SideBySide>
      <TextEntry name="notes" multiline />
      <TextEntry name="barcode" inputMode="numeric" />
    </>
  );
};

const styles = StyleSheet.create({
  units: { gap: space.sm },
});
