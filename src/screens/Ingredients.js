import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useErrorText } from "../components/app/useErrorText";
import { Button } from "../components/controls/Button";
import { Field } from "../components/controls/Field";
import { IconButton } from "../components/controls/IconButton";
import { useAsk } from "../components/feedback/Dialogs";
import { EmptyState } from "../components/feedback/EmptyState";
import { Screen } from "../components/layout/Screen";
import { Section } from "../components/layout/Section";
import { RECORD_TYPES } from "../rules/recordTypes";
import { saveIngredients } from "../store/ingredientActions";
import { selectProduct } from "../store/slices/products.slice";
import { useLeaveGuard } from "./hooks/useLeaveGuard";
import { useUndoable } from "./hooks/useUndoable";
import { LabelReader } from "./ingredients/LabelReader";
import { ProductChoice } from "./ingredients/ProductChoice";
import { WatchlistMatches } from "./ingredients/WatchlistMatches";
import { ProductRow } from "./shared/ProductRow";

const BLANK = { text: "", isScanned: false };

const problemOf = RECORD_TYPES.product.ingredientsText.problem;

const listOf = (product) => ({ text: product?.ingredientsText ?? "", isScanned: Boolean(product?.ingredientsScanned) });

export const Ingredients = ({ route, navigation }) => {
  const { t } = useTranslation();
  const ask = useAsk();
  const undoable = useUndoable();
  const errorText = useErrorText();
  const stored = useSelector((state) => selectProduct(state, route.params?.productId));
  const product = stored?.deletedAt ? undefined : stored;
  const [list, setList] = useState(() => listOf(product));
  const [savedText, setSavedText] = useState(list.text);
  const checked = useDeferredValue(list);
  const problem = problemOf(list.text);
  const isBlank = !list.text.trim();
  const leave = useLeaveGuard(list.text.trim() !== savedText.trim());

  const type = (text) => setList(({ isScanned }) => ({ text, isScanned: isScanned && text !== "" }));
  const append = (read) => setList(({ text }) => ({ text: `${text.trim()}\n\n${read}`.trim(), isScanned: true }));

  const chooseProduct = async () => {
    const chosen = await ask.custom(ProductChoice);
    if (!chosen?.ingredientsText) return chosen;
    const isWanted = await ask.confirm({
      title: t("ingredients.replaceTitle"),
      message: t("ingredients.replaceMessage", { name: chosen.name }),
      confirm: t("ingredients.replace"),
    });
    return isWanted ? chosen : undefined;
  };

  const save = async () => {
    const target = product ?? (await chooseProduct());
    if (!target) return;
    if (!(await undoable(saveIngredients(target.id, list), () => t("ingredients.saved", { name: target.name }))))
      return;
    setSavedText(list.text);
    if (product) leave(navigation.goBack);
  };

  return (
    <Screen
      title={t("ingredients.title")}
      right={
        <IconButton
          icon="eye-outline"
          label={t("ingredients.editWatchlist")}
          onPress={() => navigation.navigate("Watchlist")}
        />
      }
      footer={
        (product || !isBlank) && (
          <Button
            title={t(product ? "common.save" : "ingredients.saveTo")}
            disabled={Boolean(problem)}
            onPress={save}
          />
        )
      }
    >
      {product && <ProductRow product={product} />}
      <LabelReader onRead={append} />
      <Field
        label={t("common.fields.ingredientsText")}
        placeholder={t("ingredients.placeholder")}
        hint={list.isScanned && t("ingredients.scannedHint")}
        error={errorText(problem)}
        value={list.text}
        onChangeText={type}
        multiline
        autoCorrect={false}
        autoCapitalize="none"
        spellCheck={false}
      />
      {!product && isBlank && (
        <EmptyState
          icon="text-recognition"
          title={t("ingredients.emptyTitle")}
          message={t("ingredients.emptyMessage")}
        />
      )}
      {checked.text.trim() !== "" && !problemOf(checked.text) && (
        <Section
          title={t("ingredients.matches")}
          action={<Button kind="link" title={t("common.clearText")} onPress={() => setList(BLANK)} />}
        >
          <WatchlistMatches {...checked} />
        </Section>
      )}
    </Screen>
  );
};
