import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../../components/controls/IconButton";
import { Text } from "../../components/controls/Text";
import { useAsk } from "../../components/feedback/Dialogs";
import { colors, space } from "../../data/theme";
import { useMoveProducts } from "../hooks/useMoveProducts";
import { useProductActions } from "../hooks/useProductActions";

/** Back and More, floating over the photo. Once the photo has `scrolledAway` they sit on a bar with the name. */
export const TopButtons = ({ product, scrolledAway }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const ask = useAsk();
  const move = useMoveProducts();
  const actions = useProductActions();
  const ids = [product.id];
  const archived = product.status === "archived";

  // This screen may have been left already, by a first tap or while an action was being saved.
  const leave = () => navigation.isFocused() && navigation.goBack();
  const andLeave = (action) => async () => (await action(ids)) && leave();

  const showMore = async () => {
    const choices = [
      ["pencil-outline", "common.edit", () => navigation.push("ProductEdit", { id: product.id })],
      product.status === "unopened" && ["package-variant", "catalogue.markOpened", () => actions.open(ids)],
      !archived && ["dresser-outline", "catalogue.move", () => move(ids)],
      !archived && ["archive-outline", "catalogue.archive", andLeave(actions.archive)],
      archived && ["tag-outline", "catalogue.changeReason", () => actions.chooseReason(ids, product.archiveReason)],
      ["trash-can-outline", "common.delete", andLeave(actions.remove)],
    ].filter(Boolean);
    const options = choices.map(([icon, key], value) => ({ value, icon, title: t(key) }));
    choices[await ask.choose({ title: product.name, options })]?.[2]();
  };

  return (
    <View style={[styles.bar, scrolledAway && styles.filled, { paddingTop: insets.top + space.md }]}>
      <IconButton icon="arrow-left" label={t("common.back")} fill={colors.page} onPress={leave} />
      {scrolledAway && (
        <Text aria-hidden variant="strong" centered numberOfLines={1} style={styles.name}>
          {product.name}
        </Text>
      )}
      <IconButton icon="dots-horizontal" label={t("catalogue.detail.more")} fill={colors.page} onPress={showMore} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
    pointerEvents: "box-none",
  },
  filled: { backgroundColor: colors.blush, pointerEvents: "auto" },
  name: { flex: 1 },
});
