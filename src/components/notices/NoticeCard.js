import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "../../data/theme";
import { useFormat } from "../app/useFormat";
import { Button } from "../controls/Button";
import { Text } from "../controls/Text";
import { MatchBadges } from "./MatchBadges";

// One notice can list fifty products.
const LONG_TITLE = 320;
const FOLDED_LINES = 5;

export const NoticeCard = ({ match: { sourceId, title, reason, firm, reportDate, basis }, isNew }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [unfolded, setUnfolded] = useState(false);
  const isLong = title.length > LONG_TITLE;
  return (
    <View style={styles.card}>
      <Text variant="strong">{t("notices.reported", { date: format.day(reportDate) })}</Text>
      <MatchBadges basis={basis} isNew={isNew} />
      {!!reason && <Text variant="small">{t("notices.reason", { reason })}</Text>}
      <Text variant="small" muted selectable numberOfLines={isLong && !unfolded ? FOLDED_LINES : undefined}>
        {title}
      </Text>
      {isLong && (
        <Button
          kind="link"
          title={t(unfolded ? "notices.showLess" : "notices.showAll")}
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
          style={styles.fold}
        />
      )}
      {!!firm && (
        <Text variant="caption" muted>
          {t("notices.firm", { firm })}
        </Text>
      )}
      <Text variant="caption" muted selectable>
        {t("notices.reference", { id: sourceId })}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.md, borderRadius: radii.card, backgroundColor: colors.row },
  fold: { alignSelf: "flex-start" },
});
