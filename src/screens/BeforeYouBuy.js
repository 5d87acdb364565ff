import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Text } from "../components/controls/Text";
import { EmptyState } from "../components/feedback/EmptyState";
import { Screen } from "../components/layout/Screen";
import { SectionedList } from "../components/planning/SectionedList";
import { checkBeforeBuying, isBlankQuery } from "../rules/duplicates";
import { selectActiveProducts } from "../store/slices/products.slice";
import { QueryFields } from "./beforeYouBuy/QueryFields";
import { ScanButton } from "./productForm/ScanButton";
import { ProductRow } from "./shared/ProductRow";

const BLANK = { name: "", brand: "", shade: "", barcode: "", category: null };

const keyOf = ({ product }) => product.id;
const withoutReason = (products) => products.map((product) => ({ product }));

export const BeforeYouBuy = ({ navigation }) => {
  const { t } = useTranslation();
  const products = useSelector(selectActiveProducts);
  const [query, setQuery] = useState(BLANK);
  const asked = useDeferredValue(query);
  const found = useMemo(() => (isBlankQuery(asked) ? null : checkBeforeBuying(asked, products)), [asked, products]);

  const sections = useMemo(() => {
    if (!found) return [];
    const section = (id, items, whenEmpty) => ({ id, items, whenEmpty, title: t(`planning.buying.sections.${id}`) });
    return [
      section("duplicates", found.duplicates, t("planning.buying.noDuplicates")),
      section("similar", withoutReason(found.similar)),
      section("backups", withoutReason(found.backups), t("planning.buying.noBackups")),
    ];
  }, [found, t]);

  // In the header, so that the answer stays in sight above the keyboard.
  const summary = found
    ? ["duplicates", "similar", "backups"]
        .filter((id) => id === "duplicates" || found[id].length > 0)
        .map((id) => t(`planning.buying.counts.${id}`, { count: found[id].length }))
        .join(" · ")
    : t("planning.buying.about");

  const fillFromScan = (scanned) => setQuery({ ...BLANK, ...scanned });

  return (
    <Screen
      title={t("planning.buying.title")}
      scroll={false}
      right={<ScanButton onScanned={fillFromScan} />}
      top={
        <Text variant="small" centered aria-live="polite">
          {summary}
        </Text>
      }
    >
      <SectionedList
        sections={sections}
        keyOf={keyOf}
        header={<QueryFields query={query} onChange={(change) => setQuery((current) => ({ ...current, ...change }))} />}
        empty={
          <EmptyState
            icon="shopping-search-outline"
            title={t("planning.buying.emptyTitle")}
            message={t("planning.buying.emptyMessage")}
          />
        }
        renderItem={({ product, reason }) => (
          <ProductRow
            product={product}
            detail={reason ? t(`planning.buying.reasons.${reason}`) : product.storage}
            onPress={() => navigation.navigate("Product", { id: product.id })}
          />
        )}
      />
    </Screen>
  );
};
