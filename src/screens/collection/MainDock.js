import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { Dock } from "../../components/collection/Dock";
import { DockItem } from "../../components/collection/DockItem";
import { IconButton } from "../../components/controls/IconButton";
import { colors, sizes, space } from "../../data/theme";
import { selectDueCount } from "../../store/slices/reminders.slice";
import { useAddProduct } from "../hooks/useAddProduct";

const Destinations = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addProduct = useAddProduct();
  const due = useSelector(selectDueCount);
  return (
    <Dock>
      <DockItem
        icon="check-circle-outline"
        title={t("catalogue.dock.today")}
        onPress={() => navigation.navigate("Today")}
      />
      <IconButton
        icon="plus"
        iconSize={30}
        label={t("catalogue.addProduct")}
        fill={colors.ink}
        color={colors.onInk}
        onPress={() => addProduct()}
        style={styles.add}
      />
      <DockItem
        icon="bell-outline"
        title={t("catalogue.dock.reminders")}
        count={due}
        accessibilityHint={due > 0 ? t("catalogue.dock.due", { count: due }) : undefined}
        onPress={() => navigation.navigate("Reminders")}
      />
    </Dock>
  );
};

export const MainDock = memo(Destinations);

const styles = StyleSheet.create({
  add: { width: sizes.control + space.sm, height: sizes.control + space.sm },
});
