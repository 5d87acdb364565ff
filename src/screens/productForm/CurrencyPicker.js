import { useTranslation } from "react-i18next";
import { Row } from "../../components/controls/Row";
import { SearchSheet } from "../../components/feedback/SearchSheet";
import { CURRENCIES } from "../../rules/money";
import { fold } from "../../utils/text";

const COMMON = ["USD", "EUR", "GBP", "PLN", "CAD", "AUD", "MXN", "JPY", "KRW"];

const rank = ({ code }) => (COMMON.includes(code) ? COMMON.indexOf(code) : COMMON.length);
const foldedCurrency = ({ code, name }) => fold(`${code} ${name}`);
const commonFirst = [...CURRENCIES].sort((a, b) => rank(a) - rank(b));

/** For `ask.custom`. Answers with a currency code. */
export const CurrencyPicker = ({ onAnswer }) => {
  const { t } = useTranslation();
  return (
    <SearchSheet
      title={t("common.fields.currency")}
      items={commonFirst}
      foldedTextOf={foldedCurrency}
      keyExtractor={({ code }) => code}
      onClose={() => onAnswer(undefined)}
      renderItem={({ item }) => (
        <Row title={item.code} subtitle={item.name} end={null} onPress={() => onAnswer(item.code)} />
      )}
    />
  );
};
