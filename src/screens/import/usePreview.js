import { useMemo, useState } from "react";
import { useSelector, useStore } from "react-redux";
import { useDevice } from "../../components/app/DeviceContext";
import { isCurrency } from "../../rules/money";
import { previewSheet } from "../../rules/sheets/previewSheet";
import { selectToday } from "../../store/slices/app.slice";
import { selectKeptProducts } from "../../store/slices/products.slice";
import { selectSettings } from "../../store/slices/settings.slice";

/** The preview of a table, with the `answers` it used. An open question starts on the user's usual answer. */
export const usePreview = (table, given) => {
  const store = useStore();
  const { clock, getLocales } = useDevice();
  const { lastCategory, lastCurrency } = useSelector(selectSettings);
  // Taken once, so that the import's own commit does not preview thousands of rows again.
  const [context] = useState(() => ({
    owned: selectKeptProducts(store.getState()),
    today: selectToday(store.getState()),
    now: clock.now(),
  }));

  return useMemo(() => {
    const currency = [lastCurrency, getLocales()[0]?.currencyCode, "USD"].find(isCurrency);
    const previewWith = (more) => {
      const answers = { category: lastCategory ?? "makeup", currency, hasHeaders: true, ...more, ...given };
      return { ...previewSheet(table, answers, context), answers };
    };
    const preview = previewWith({});
    const fitting = preview.needs.currency ?? [];
    const usualMisfits = !given.currency && fitting.length > 0 && !fitting.includes(currency);
    return usualMisfits ? previewWith({ currency: fitting[0] }) : preview;
  }, [table, given, context, lastCategory, lastCurrency, getLocales]);
};
