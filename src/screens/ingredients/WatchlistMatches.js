import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Button } from "../../components/controls/Button";
import { Text } from "../../components/controls/Text";
import { HighlightedText } from "../../components/ingredients/HighlightedText";
import { MatchRow } from "../../components/ingredients/MatchRow";
import { matchIngredients } from "../../rules/ingredients";
import { selectWatchedTerms } from "../../store/ingredientActions";

/** What the watchlist finds in a text, then the text itself if it has a match or `showsText` is set. */
export const WatchlistMatches = ({ text, isScanned, showsText }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const terms = useSelector(selectWatchedTerms);
  const matches = useMemo(() => matchIngredients(text, terms, { isScanned }), [text, terms, isScanned]);
  return (
    <>
      {matches.map((match) => (
        <MatchRow key={match.term} match={match} />
      ))}
      {matches.length === 0 && (
        <Text>
          {terms.length > 0 ? t("ingredients.noMatches", { count: terms.length }) : t("ingredients.nothingWatched")}
        </Text>
      )}
      {terms.length === 0 && (
        <Button kind="blush" title={t("ingredients.startWatchlist")} onPress={() => navigation.navigate("Watchlist")} />
      )}
      {(showsText || matches.length > 0) && <HighlightedText text={text} matches={matches} />}
      <Text variant="caption" muted>
        {t("ingredients.disclaimer")}
      </Text>
    </>
  );
};
