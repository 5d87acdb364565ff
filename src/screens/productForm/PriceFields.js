import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../components/app/useFormat";
import { IconButton } from "../../components/controls/IconButton";
import { useAsk } from "../../components/feedback/Dialogs";
import { SideBySide } from "../../components/layout/SideBySide";
import { isCurrency, parsePrice } from "../../rules/money";
import { currencyOfPrice } from "../../rules/productForm";
import { CurrencyPicker } from "../shared/CurrencyPicker";
import { TextEntry } from "./TextEntry";

export const PriceFields = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const ask = useAsk();
  const { setValue } = useFormContext();
  const [typedPrice, typedCurrency] = useWatch({ name: ["priceMinor", "currency"] });
  const currency = typedCurrency.trim().toUpperCase();
  const { minor } = parsePrice(typedPrice, currency);

  const followSign = (text) => {
    const named = currencyOfPrice(text, currency);
    if (named !== currency) setValue("currency", named, { shouldValidate: true });
  };

  const chooseCurrency = async () => {
    const code = await ask.custom(CurrencyPicker, { selected: currency });
    if (code) setValue("currency", code, { shouldValidate: true });
  };

  return (
    <SideBySide>
      <TextEntry
        name="priceMinor"
        inputMode="decimal"
        onTyped={followSign}
        hint={
          minor != null && isCurrency(currency) && t("catalogue.form.readAs", { price: format.money(minor, currency) })
        }
      />
      <TextEntry
        name="currency"
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
        trailing={
          <IconButton
            icon="chevron-down"
            iconSize={20}
            label={t("catalogue.form.listCodes")}
            onPress={chooseCurrency}
          />
        }
      />
    </SideBySide>
  );
};
