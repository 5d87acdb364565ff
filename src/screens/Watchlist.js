import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { useErrorText } from "../components/app/useErrorText";
import { Field } from "../components/controls/Field";
import { IconButton } from "../components/controls/IconButton";
import { Row } from "../components/controls/Row";
import { EmptyState } from "../components/feedback/EmptyState";
import { List } from "../components/layout/List";
import { Screen } from "../components/layout/Screen";
import { addWatchTerms, removeWatchTerm, selectWatchlist } from "../store/ingredientActions";
import { useUndoable } from "./hooks/useUndoable";

export const Watchlist = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const undoable = useUndoable();
  const errorText = useErrorText();
  const watchlist = useSelector(selectWatchlist);
  const [typed, setTyped] = useState("");
  const [error, setError] = useState(null);

  const type = (text) => {
    setTyped(text);
    setError(null);
  };
  // Whatever was typed while the term was being saved stays in the field.
  const clearAdded = () => setTyped((now) => (now.startsWith(typed) ? now.slice(typed.length) : now));
  const add = () => dispatch(addWatchTerms(typed)).then(clearAdded, setError);
  const remove = (record) =>
    undoable(removeWatchTerm(record), () => t("ingredients.watchlist.removed", { term: record.term }));

  return (
    <Screen title={t("ingredients.watchlist.title")} scroll={false}>
      <List
        data={watchlist}
        header={
          <Field
            label={t("ingredients.watchlist.field")}
            hint={t("ingredients.watchlist.hint")}
            error={errorText(error)}
            value={typed}
            onChangeText={type}
            onSubmitEditing={add}
            submitBehavior="submit"
            blurOnSubmit={false}
            autoCapitalize="none"
            autoCorrect={false}
            trailing={<IconButton icon="plus" label={t("common.add")} onPress={add} />}
          />
        }
        empty={
          <EmptyState
            icon="eye-outline"
            title={t("ingredients.watchlist.emptyTitle")}
            message={t("ingredients.watchlist.emptyMessage")}
          />
        }
        renderItem={({ item }) => (
          <Row
            title={item.term}
            actions={
              <IconButton
                icon="close"
                label={t("ingredients.watchlist.remove", { term: item.term })}
                onPress={() => remove(item)}
              />
            }
          />
        )}
      />
    </Screen>
  );
};
