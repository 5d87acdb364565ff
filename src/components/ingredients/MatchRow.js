import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../data/theme";
import { Row } from "../controls/Row";
import { Badge } from "../feedback/Badge";

const MOST_WORDS = 5;

export const MatchRow = ({ match: { term, kind, words } }) => {
  const { t } = useTranslation();
  const shown = words.length > MOST_WORDS ? [...words.slice(0, MOST_WORDS), "…"] : words;
  return (
    <Row
      accessible
      title={term}
      subtitle={kind !== "whole" && t("ingredients.foundAs", { words: shown.join(", ") })}
      end={
        <View style={styles.badge}>
          <Badge tone={kind === "possible" ? "quiet" : "warn"} title={t(`ingredients.kinds.${kind}`)} />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  badge: { maxWidth: "50%", paddingVertical: space.xs },
});
