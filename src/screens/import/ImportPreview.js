import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";
import { Button } from "../../components/controls/Button";
import { Choices } from "../../components/controls/Choices";
import { IconButton } from "../../components/controls/IconButton";
import { Text } from "../../components/controls/Text";
import { Banner } from "../../components/feedback/Banner";
import { WorkStatus } from "../../components/feedback/WorkStatus";
import { List } from "../../components/layout/List";
import { Screen } from "../../components/layout/Screen";
import { roomLeft } from "../../rules/plan";
import { isActive } from "../../rules/product";
import { importProducts } from "../../store/importActions";
import { selectEntitlement } from "../../store/slices/plan.slice";
import { selectActiveCount } from "../../store/slices/products.slice";
import { useLongWork } from "../hooks/useLongWork";
import { usePlanGate } from "../hooks/usePlanGate";
import { ColumnRow } from "./ColumnRow";
import { EntryRow } from "./EntryRow";
import { LimitBanner } from "./LimitBanner";
import { ProblemRow } from "./ProblemRow";
import { Questions } from "./Questions";
import { TabNote } from "./TabNote";
import { usePreview } from "./usePreview";

const selectRoom = (state) => roomLeft(selectEntitlement(state), selectActiveCount(state));
const byPosition = (_, index) => String(index);

export const ImportPreview = ({ choices, onImported, onStartAgain }) => {
  const { t } = useTranslation();
  const { file, table, unticked } = choices;
  const preview = usePreview(table, choices.answers);
  const { entries, columns, problems, needs } = preview;
  const { run, work, failure } = useLongWork();
  const { offer } = usePlanGate("unlimitedProducts");
  const room = useSelector(selectRoom);
  const [tab, setTab] = useState(needs.name ? "columns" : "products");

  const fresh = useMemo(() => entries.filter(({ isOwned }) => !isOwned), [entries]);
  const ticked = useMemo(() => fresh.filter(({ row }) => !unticked.has(row)), [fresh, unticked]);
  const counted = useMemo(() => ticked.filter(({ product }) => isActive(product)), [ticked]);
  const isOverLimit = counted.length > room;
  const awaitsAnswer = needs.name || columns.some(({ doubt }) => doubt && !doubt.chosen);

  const add = async () => {
    const products = ticked.map(({ product }) => product);
    const { ok, value } = await run("import", (onProgress) => importProducts(products, onProgress));
    if (ok) onImported(value);
  };

  if (work) {
    return (
      <Screen title={t("sheets.title")}>
        <WorkStatus message={t("sheets.importing", { count: ticked.length })} progress={work.progress ?? 0} />
      </Screen>
    );
  }

  const tabs = {
    products: {
      data: entries,
      renderItem: ({ item }) => <EntryRow entry={item} isTicked={!unticked.has(item.row)} onToggle={choices.toggle} />,
    },
    columns: {
      data: preview.isOwn ? [] : columns,
      renderItem: ({ item }) => <ColumnRow column={item} preview={preview} onAnswer={choices.answer} />,
    },
    problems: { data: problems, renderItem: ({ item }) => <ProblemRow problem={item} /> },
  };

  const tally = [
    t("sheets.tally.fresh", { count: fresh.length }),
    entries.length > fresh.length && t("sheets.tally.owned", { count: entries.length - fresh.length }),
    problems.length > 0 && t("sheets.tally.problems", { count: problems.length }),
  ];

  return (
    <Screen
      title={t("sheets.title")}
      scroll={false}
      right={<IconButton icon="file-replace-outline" label={t("sheets.another")} onPress={onStartAgain} />}
      top={
        <View>
          <Text variant="strong" centered numberOfLines={1}>
            {file.name}
          </Text>
          <Text variant="small" centered numberOfLines={2}>
            {tally.filter(Boolean).join(" · ")}
          </Text>
        </View>
      }
      footer={
        <>
          <WorkStatus failure={failure} />
          {awaitsAnswer && (
            <Text variant="small" muted centered>
              {t("sheets.answerFirst")}
            </Text>
          )}
          <Button
            title={t("sheets.import", { count: ticked.length })}
            disabled={awaitsAnswer || ticked.length === 0}
            onPress={isOverLimit ? offer : add}
          />
        </>
      }
    >
      <List
        {...tabs[tab]}
        keyExtractor={byPosition}
        getItemType={() => tab}
        header={
          <>
            {needs.name && (
              <Banner
                tone="warn"
                icon="help-circle-outline"
                title={t("sheets.ask.name")}
                message={t("sheets.ask.nameHint")}
              />
            )}
            <Questions choices={choices} preview={preview} />
            {isOverLimit && (
              <LimitBanner
                room={room}
                onUpgrade={offer}
                onKeepFirst={() => choices.untick([...unticked, ...counted.slice(room).map(({ row }) => row)])}
              />
            )}
            <Choices
              tabs
              label={t("sheets.tabs.label")}
              options={Object.keys(tabs).map((value) => ({ value, title: t(`sheets.tabs.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
            <TabNote tab={tab} choices={choices} preview={preview} fresh={fresh} tickedCount={ticked.length} />
          </>
        }
      />
    </Screen>
  );
};
