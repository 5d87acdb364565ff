import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, space } from "../../data/theme";
import { Icon } from "../controls/Icon";
import { IconButton } from "../controls/IconButton";
import { Text } from "../controls/Text";
import { Tick } from "../controls/Tick";
import { Touchable } from "../controls/Touchable";
import { Thumbnail } from "../photos/Thumbnail";
import { ProductLine } from "../product/ProductLine";

/**
 * A product with its uses on one day. A tap ticks it, or takes one use off; the plus adds a repeat. The plus has its
 * room even while hidden, so that a tick never rewraps the words and moves the rows below.
 */
export const TickRow = ({ product, photo, count, showsShade, detail, note, onAdd, onRemove }) => {
  const { t } = useTranslation();
  const { name, brand, shade } = product;
  const isUsed = count > 0;
  return (
    <View style={[styles.row, isUsed && styles.used]}>
      <Touchable
        role="checkbox"
        aria-checked={isUsed}
        label={[
          count > 1 ? t("uses.today.timesUsed", { name, count }) : name,
          ...(showsShade ? [brand, shade] : []),
          detail,
          note,
        ]
          .filter(Boolean)
          .join(", ")}
        accessibilityHint={count > 1 ? t("uses.today.takesOneOff") : undefined}
        disabled={!isUsed && !onAdd}
        onPress={isUsed ? onRemove : onAdd}
        style={styles.body}
      >
        <Thumbnail product={product} photo={photo} size={sizes.smallThumb} style={styles.photo} />
        <View style={styles.words}>
          <Text variant="strong">{name}</Text>
          {showsShade && <ProductLine product={product} />}
          <Text variant="small" muted>
            {detail}
          </Text>
          {!!note && (
            <Text variant="caption" color={colors.accent}>
              {note}
            </Text>
          )}
        </View>
        <View style={styles.mark}>
          {count > 1 ? (
            <View style={styles.repeats}>
              <Icon name="minus" size={12} color={colors.onInk} />
              <Text variant="smallStrong" color={colors.onInk} maxFontSizeMultiplier={1.2}>
                {count}
              </Text>
            </View>
          ) : (
            <Tick checked={isUsed} />
          )}
        </View>
      </Touchable>
      {isUsed && onAdd && (
        <IconButton
          icon="plus"
          iconSize={22}
          color={colors.accent}
          label={t("uses.today.another", { name })}
          onPress={onAdd}
          style={styles.plus}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { justifyContent: "center", borderRadius: radii.card, backgroundColor: colors.input },
  used: { backgroundColor: colors.row },
  body: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.xs,
  },
  photo: { backgroundColor: colors.page },
  words: { flex: 1, paddingLeft: space.sm + 2, marginRight: sizes.target - space.md },
  mark: { width: sizes.target, alignItems: "center" },
  repeats: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    minHeight: 26,
    paddingHorizontal: space.sm,
    borderRadius: radii.round,
    backgroundColor: colors.ink,
  },
  plus: { position: "absolute", right: sizes.target + space.xs },
});
