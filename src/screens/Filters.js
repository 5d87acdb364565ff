import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { useFormat } from "../components/app/useFormat";
import { Button } from "../components/controls/Button";
import { Chip } from "../components/controls/Chip";
import { ChipRow } from "../components/controls/ChipRow";
import { Choices } from "../components/controls/Choices";
import { FieldError } from "../components/controls/FieldError";
import { Screen } from "../components/layout/Screen";
import { Section } from "../components/layout/Section";
import { filterProducts, NO_FILTERS, readPriceRange } from "../rules/filters";
import { priceDigits } from "../rules/money";
import { selectToday } from "../store/slices/app.slice";
import { browse, selectActiveBrands, selectCategory, selectFilters } from "../store/slices/browse.slice";
import { selectPlaces } from "../store/slices/places.slice";
import { selectActiveProducts } from "../store/slices/products.slice";
import { saveSettings, selectSettings } from "../store/slices/settings.slice";
import { selectUseSummaries } from "../store/slices/uses.slice";
import { groupBy } from "../utils/collections";
import { sortOptions } from "./collection/SortLink";
import { FilterChips } from "./filters/FilterChips";
import { PriceRange } from "./filters/PriceRange";
import { useAttempt } from "./hooks/useAttempt";

const LAYOUT_ICONS = { rows: "format-list-bulleted", grid: "view-grid-outline" };

/** The values that a field takes, most used first. */
const commonest = (products, field) =>
  [...groupBy(products, (product) => product[field])]
    .filter(([value]) => value)
    .sort((a, b) => b[1].length - a[1].length)
    .map(([value]) => value);

const asTyped = (price, currency, decimalMark) => ({
  currency: price?.currency ?? currency,
  min: priceDigits(price?.min, price?.currency, decimalMark),
  max: priceDigits(price?.max, price?.currency, decimalMark),
});

export const Filters = ({ navigation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const products = useSelector(selectActiveProducts);
  const brands = useSelector(selectActiveBrands);
  const places = useSelector(selectPlaces);
  const category = useSelector(selectCategory);
  const today = useSelector(selectToday);
  const summaries = useSelector(selectUseSummaries);
  const settings = useSelector(selectSettings);
  const currencies = useMemo(
    () =>
      commonest(
        products.filter(({ priceMinor }) => priceMinor !== null),
        "currency"
      ),
    [products]
  );
  const [draft, setDraft] = useState(useSelector(selectFilters));
  const [range, setRange] = useState(asTyped(draft.price, currencies[0], format.decimalMark()));
  const [view, setView] = useState({ sort: settings.sort, layout: settings.layout });

  const types = useMemo(
    () => commonest(products, "type").map((key) => ({ key, name: t(`common.types.${key}`) })),
    [products, t]
  );

  const { price, problems } = readPriceRange(range);
  const isPriceWrong = !!(problems.min || problems.max);
  const filters = { ...draft, price };
  const count = filterProducts(products, filters, { category, today, summaries }).length;
  const set = (name) => (value) => setDraft({ ...draft, [name]: value });

  const reset = () => {
    setDraft(NO_FILTERS);
    setRange(asTyped(null, currencies[0]));
  };

  const apply = () => {
    dispatch(browse({ filters }));
    attempt(saveSettings(view));
    navigation.goBack();
  };

  return (
    <Screen
      title={t("catalogue.filters.title")}
      right={<Button kind="link" title={t("catalogue.filters.reset")} onPress={reset} />}
      footer={
        <>
          <FieldError message={isPriceWrong && t("catalogue.form.check", { fields: t("common.fields.priceMinor") })} />
          <Button title={t("catalogue.filters.show", { count })} disabled={isPriceWrong} onPress={apply} />
        </>
      }
    >
      <Choices
        fill
        label={t("catalogue.filters.layout")}
        options={Object.entries(LAYOUT_ICONS).map(([value, icon]) => ({
          value,
          icon,
          title: t(`catalogue.layouts.${value}`),
        }))}
        value={view.layout}
        onChange={(layout) => setView({ ...view, layout })}
      />
      <Section small title={t("catalogue.sortBy")}>
        <Choices
          label={t("catalogue.sortBy")}
          options={sortOptions(t)}
          value={view.sort}
          onChange={(sort) => setView({ ...view, sort })}
        />
      </Section>
      <Section small title={t("common.fields.status")}>
        <Choices
          fill
          label={t("common.fields.status")}
          options={[null, "opened", "unopened"].map((value) => ({
            value,
            title: t(value ? `common.statuses.${value}` : "common.all"),
          }))}
          value={draft.status}
          onChange={set("status")}
        />
        <ChipRow>
          {["dueSoon", "neverUsed"].map((name) => (
            <Chip
              key={name}
              role="checkbox"
              title={t(`catalogue.filters.${name}`)}
              selected={draft[name]}
              onPress={() => set(name)(!draft[name])}
            />
          ))}
        </ChipRow>
      </Section>
      <FilterChips title={t("common.fields.type")} options={types} value={draft.types} onChange={set("types")} />
      <FilterChips title={t("common.fields.brand")} options={brands} value={draft.brands} onChange={set("brands")} />
      <FilterChips
        title={t("catalogue.filters.place")}
        options={places}
        value={draft.places}
        onChange={set("places")}
      />
      <PriceRange currencies={currencies} value={range} problems={problems} onChange={setRange} />
    </Screen>
  );
};
