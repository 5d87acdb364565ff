import { useTranslation } from "react-i18next";
import { useErrorText } from "../../components/app/useErrorText";
import { Choices } from "../../components/controls/Choices";
import { Field } from "../../components/controls/Field";
import { Section } from "../../components/layout/Section";
import { SideBySide } from "../../components/layout/SideBySide";

/** `value` is `{ currency, min, max }` as typed. */
export const PriceRange = ({ currencies, value, problems, onChange }) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (currencies.length === 0) return null;
  return (
    <Section small title={t("catalogue.filters.priceIn", { currency: value.currency })}>
      {currencies.length > 1 && (
        <Choices
          label={t("common.fields.currency")}
          options={currencies.map((code) => ({ value: code, title: code }))}
          value={value.currency}
          onChange={(currency) => onChange({ ...value, currency })}
        />
      )}
      <SideBySide>
        {["min", "max"].map((end) => (
          <Field
            key={end}
            label={t(`catalogue.filters.${end}`)}
            inputMode="decimal"
            value={value[end]}
            error={errorText(problems[end])}
            onChangeText={(text) => onChange({ ...value, [end]: text })}
          />
        ))}
      </SideBySide>
    </Section>
  );
};
