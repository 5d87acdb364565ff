import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useFormat } from "../components/app/useFormat";
import { Button } from "../components/controls/Button";
import { Choices } from "../components/controls/Choices";
import { Row } from "../components/controls/Row";
import { EmptyState } from "../components/feedback/EmptyState";
import { Screen } from "../components/layout/Screen";
import { SideBySide } from "../components/layout/SideBySide";
import { Tile } from "../components/layout/Tile";
import { CATEGORIES } from "../data/categories";
import { NO_VALUE } from "../rules/format";
import { valueReport } from "../rules/value";
import { selectKeptProducts } from "../store/slices/products.slice";
import { selectUseSummaries } from "../store/slices/uses.slice";
import { useAddProduct } from "./hooks/useAddProduct";
import { UsesByMonth } from "./value/UsesByMonth";
import { ValueLists } from "./value/ValueLists";

export const Value = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const addProduct = useAddProduct();
  const products = useSelector(selectKeptProducts);
  const summaries = useSelector(selectUseSummaries);
  const [chosenCategory, setCategory] = useState(null);
  const [chosenCurrency, setCurrency] = useState(null);

  const categories = useMemo(
    () => CATEGORIES.filter((name) => products.some(({ category }) => category === name)),
    [products]
  );
  const category = categories.includes(chosenCategory) ? chosenCategory : null;
  const report = useMemo(() => valueReport(products, summaries, category), [products, summaries, category]);
  const { rankings, neverUsedTotals } = report;
  const ranking = rankings.find(({ currency }) => currency === chosenCurrency) ?? rankings[0];
  const unused = neverUsedTotals.find(({ currency }) => !ranking || currency === ranking.currency);

  if (products.length === 0) {
    return (
      <Screen title={t("uses.value.title")}>
        <EmptyState icon="trending-down" title={t("uses.value.emptyTitle")} message={t("uses.value.emptyMessage")}>
          <Button title={t("uses.today.addProduct")} onPress={() => addProduct()} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={t("uses.value.title")}>
      {categories.length > 1 && (
        <Choices
          scroll
          label={t("uses.value.category")}
          options={[
            { value: null, title: t("common.all") },
            ...categories.map((value) => ({ value, title: t(`common.categories.${value}`) })),
          ]}
          value={category}
          onChange={setCategory}
        />
      )}
      <SideBySide min={88}>
        <Tile label={t("uses.value.uses")} value={format.number(report.uses)} />
        <Tile label={t("uses.value.average")} value={ranking ? format.costPerUse(ranking, ranking.uses) : NO_VALUE} />
        <Tile label={t("uses.value.unused")} value={format.money(unused?.minor, unused?.currency)} />
      </SideBySide>
      {rankings.length > 1 && (
        <Choices
          fill
          label={t("uses.value.currency")}
          options={rankings.map(({ currency }) => ({ value: currency, title: currency }))}
          value={ranking.currency}
          onChange={setCurrency}
        />
      )}
      {report.uses > 0 ? (
        <UsesByMonth category={category} revision={report} />
      ) : (
        <Row
          icon="check-circle-outline"
          title={t("uses.value.noUsesTitle")}
          subtitle={t("uses.value.noUsesMessage")}
          onPress={() => navigation.navigate("Today")}
        />
      )}
      <ValueLists key={category} report={report} ranking={ranking} />
    </Screen>
  );
};
