import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { Button } from "../components/controls/Button";
import { Choices } from "../components/controls/Choices";
import { EmptyState } from "../components/feedback/EmptyState";
import { Column } from "../components/layout/Column";
import { Screen } from "../components/layout/Screen";
import { Scroller } from "../components/layout/Scroller";
import { space } from "../data/theme";
import { selectKeptProducts } from "../store/slices/products.slice";
import { useAddProduct } from "./hooks/useAddProduct";
import { CategoryCounts } from "./insights/CategoryCounts";
import { PurchaseHistory } from "./insights/PurchaseHistory";
import { Spending } from "./insights/Spending";
import { Timeline } from "./insights/Timeline";

const TABS = ["overview", "history"];

export const Insights = () => {
  const { t } = useTranslation();
  const addProduct = useAddProduct();
  const isEmpty = useSelector((state) => selectKeptProducts(state).length === 0);
  const [tab, setTab] = useState("overview");
  const title = t("planning.insights.title");

  if (isEmpty) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="chart-bar"
          title={t("planning.insights.emptyTitle")}
          message={t("planning.insights.emptyMessage")}
        >
          <Button title={t("planning.insights.addProduct")} onPress={() => addProduct()} />
        </EmptyState>
      </Screen>
    );
  }

  const options = TABS.map((value) => ({ value, title: t(`planning.insights.tabs.${value}`) }));
  return (
    <Screen title={title} scroll={false}>
      <Column style={styles.tabs}>
        <Choices tabs label={title} options={options} value={tab} onChange={setTab} />
      </Column>
      {tab === "history" ? (
        <PurchaseHistory />
      ) : (
        <Scroller>
          <Column style={styles.overview}>
            <CategoryCounts />
            <Spending />
            <Timeline />
          </Column>
        </Scroller>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  tabs: { paddingTop: space.lg, paddingBottom: space.sm },
  overview: { gap: space.gutter, paddingTop: space.sm, paddingBottom: space.xl },
});
