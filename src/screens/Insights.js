import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Button } from "../components/controls/Button";
import { Choices } from "../components/controls/Choices";
import { EmptyState } from "../components/feedback/EmptyState";
import { Screen } from "../components/layout/Screen";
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
    <Screen
      title={title}
      scroll={tab === "overview"}
      top={<Choices tabs label={title} options={options} value={tab} onChange={setTab} />}
    >
      {tab === "history" ? (
        <PurchaseHistory />
      ) : (
        <>
          <CategoryCounts />
          <Spending />
          <Timeline />
        </>
      )}
    </Screen>
  );
};
