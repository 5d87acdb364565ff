import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "react-redux";
import { useFormat } from "../../components/app/useFormat";
import { Icon } from "../../components/controls/Icon";
import { Text } from "../../components/controls/Text";
import { textScale } from "../../components/controls/textScale";
import { Touchable } from "../../components/controls/Touchable";
import { useAsk } from "../../components/feedback/Dialogs";
import { colors, radii, sizes, space } from "../../data/theme";
import { selectOpenedProducts } from "../../store/slices/products.slice";
import { setRotationPicks } from "../../store/slices/rotation.slice";
import { weekdayOf } from "../../utils/days";
import { useAttempt } from "../hooks/useAttempt";
import { ProductPicker } from "../shared/ProductPicker";
import { PickTile } from "./PickTile";

export const RotationDay = ({ day, picks, isToday }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const ask = useAsk();
  const attempt = useAttempt();
  const store = useStore();
  const weekday = format.day(day, "weekday");
  const label = t("planning.rotation.choose", { weekday });
  const color = isToday ? colors.onInk : colors.ink;

  const choose = async () => {
    const ids = await ask.custom(ProductPicker, {
      title: label,
      products: selectOpenedProducts(store.getState()),
      selectedIds: picks.map(({ id }) => id),
      emptyTitle: t("planning.rotation.noneOpened"),
    });
    if (ids) attempt(setRotationPicks(weekdayOf(day), ids));
  };

  return (
    <View role="group" aria-label={weekday} style={[styles.row, picks.length === 0 && styles.quiet]}>
      <Touchable label={label} onPress={choose} style={[styles.day, isToday && styles.today]}>
        <Text variant="smallStrong" color={color}>
          {format.day(day, "shortWeekday")}
        </Text>
        <Icon name={picks.length > 0 ? "pencil-outline" : "plus"} size={18} color={color} />
      </Touchable>
      <View style={styles.picks}>
        {picks.map((product) => (
          <PickTile key={product.id} product={product} />
        ))}
        {picks.length === 0 && (
          <Text variant="small" muted>
            {t("planning.rotation.nothing")}
          </Text>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: space.sm,
    padding: space.sm,
    borderRadius: radii.card,
    backgroundColor: colors.row,
  },
  quiet: { backgroundColor: colors.input },
  day: {
    width: sizes.control * textScale,
    minHeight: sizes.control,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    backgroundColor: colors.blush,
  },
  today: { backgroundColor: colors.ink },
  picks: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignContent: "center", rowGap: space.sm },
});
