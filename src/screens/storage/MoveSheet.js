import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useErrorText } from "../../components/app/useErrorText";
import { Button } from "../../components/controls/Button";
import { Field } from "../../components/controls/Field";
import { Row } from "../../components/controls/Row";
import { Sheet } from "../../components/feedback/Sheet";
import { placeIcon } from "../../data/placeIcons";
import { canGetWarm, placeKeyOf, placeNameProblem } from "../../rules/places";
import { selectPlaces } from "../../store/slices/places.slice";
import { selectProduct } from "../../store/slices/products.slice";
import { containsAll, searchTerms } from "../../utils/text";

// Typing narrows the list, which brings the rest within reach.
const MOST_LISTED = 30;

const selectSharedPlaceKey = (state, ids) => {
  const keys = new Set(ids.map((id) => placeKeyOf(selectProduct(state, id) ?? {})));
  return keys.size === 1 ? [...keys][0] : null;
};

/** For `ask.custom`. Answers with the name of a place, typed or chosen. Cool places are listed first. */
export const MoveSheet = ({ ids, onAnswer }) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const places = useSelector(selectPlaces);
  const here = useSelector((state) => selectSharedPlaceKey(state, ids));
  const [typed, setTyped] = useState("");
  const [problem, setProblem] = useState(null);

  const terms = searchTerms(typed);
  const listed = places
    .filter(({ key }) => key !== here && containsAll(key, terms))
    .sort((a, b) => canGetWarm(a) - canGetWarm(b))
    .slice(0, MOST_LISTED);

  const submit = () => {
    const found = placeNameProblem(typed.trim());
    if (found) setProblem(found);
    else onAnswer(typed.trim());
  };

  return (
    <Sheet
      title={t("heat.move.title", { count: ids.length })}
      onClose={() => onAnswer(undefined)}
      footer={(!!typed || listed.length === 0) && <Button title={t("heat.move.confirm")} onPress={submit} />}
    >
      <Field
        label={t("heat.move.field")}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setProblem(null);
        }}
        onSubmitEditing={submit}
        returnKeyType="done"
        error={errorText(problem)}
      />
      {listed.map((place) => (
        <Row
          key={place.key}
          icon={placeIcon(place)}
          title={place.name}
          subtitle={t(canGetWarm(place) ? "heat.move.canGetWarm" : "common.products", { count: place.products.length })}
          quiet={canGetWarm(place)}
          end={null}
          onPress={() => onAnswer(place.name)}
        />
      ))}
    </Sheet>
  );
};
