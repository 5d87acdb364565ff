import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../../components/controls/Row";
import { Tick } from "../../components/controls/Tick";
import { SearchSheet } from "../../components/feedback/SearchSheet";
import { CURRENCIES } from "../../rules/money";
import { fold } from "../../utils/text";

const foldedTextOf = ({ code, name }) => fold(`${code} ${name}`);
const byCode = ({ code }) => code;

/** For `ask.custom`. Answers an ISO 4217 code. */
export const CurrencyPicker = ({ selected, onAnswer }) => {
  const { t } = useTranslation();
  const items = useMemo(
    () => [...CURRENCIES].sort((a, b) => (b.code === selected) - (a.code === selected)),
    [selected]
  );
  return (
    <SearchSheet
      title={t("common.fields.currency")}
      items={items}
      foldedTextOf={foldedTextOf}
      keyExtractor={byCode}
      onClose={() => onAnswer(undefined)}
      renderItem={({ item: { code, name } }) => (
        <Row
          role="radio"
          aria-checked={code === selected}
          title={code}
          subtitle={name}
          end={<Tick checked={code === selected} />}
          onPress={() => onAnswer(code)}
        />
      )}
    />
  );
};
