import { useTranslation } from "react-i18next";
import { useFormat } from "../../components/app/useFormat";
import { Choices } from "../../components/controls/Choices";
import { SelectField } from "../../components/controls/SelectField";
import { SwitchRow } from "../../components/controls/SwitchRow";
import { Banner } from "../../components/feedback/Banner";
import { useAsk } from "../../components/feedback/Dialogs";
import { CATEGORIES, CATEGORY_ICONS } from "../../data/categories";
import { CurrencyPicker } from "../shared/CurrencyPicker";

/** What the sheet leaves open. Dates have no answer to start from, since either one would look right. */
export const Questions = ({ choices: { file, table, open, answer }, preview: { needs, columns, answers } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const ask = useAsk();

  const askSheet = async () => {
    const options = file.tables.map(({ name, size }, value) => ({
      value,
      title: name,
      subtitle: t("sheets.rows", { count: size }),
    }));
    const index = await ask.choose({ title: file.name, options, selected: file.tables.indexOf(table) });
    if (index !== undefined && file.tables[index] !== table) open(file, file.tables[index]);
  };

  const askCategory = async () => {
    const options = CATEGORIES.map((value) => ({
      value,
      title: t(`common.categories.${value}`),
      icon: CATEGORY_ICONS[value],
    }));
    const category = await ask.choose({ title: t("common.fields.category"), options, selected: answers.category });
    if (category) answer({ category });
  };

  const askCurrency = async () => {
    const currency = await ask.custom(CurrencyPicker, { selected: answers.currency });
    if (currency) answer({ currency });
  };

  return (
    <>
      {file.tables.length > 1 && (
        <SelectField
          label={t("sheets.ask.sheet", { total: file.tables.length })}
          value={table.name}
          onPress={askSheet}
        />
      )}
      {columns
        .filter(({ doubt }) => doubt)
        .map(({ index, header, doubt }) => (
          <Banner
            key={index}
            tone={doubt.chosen ? "good" : "warn"}
            icon="calendar-question"
            title={t("sheets.ask.date", { text: doubt.text })}
            message={t("sheets.ask.dateHint", { header })}
          >
            <Choices
              fill
              label={header}
              options={Object.entries(doubt.days).map(([value, day]) => ({ value, title: format.day(day) }))}
              value={doubt.chosen}
              onChange={(order) => answer({ dateOrders: { ...answers.dateOrders, [index]: order } })}
            />
          </Banner>
        ))}
      {needs.category > 0 && (
        <SelectField
          label={t("sheets.ask.category", { count: needs.category })}
          value={t(`common.categories.${answers.category}`)}
          onPress={askCategory}
        />
      )}
      {needs.currency && (
        <SelectField label={t("sheets.ask.currency")} value={answers.currency} onPress={askCurrency} />
      )}
      {needs.typesFromNames > 0 && (
        <SwitchRow
          quiet
          title={t("sheets.ask.types")}
          subtitle={t("sheets.ask.typesHint", { count: needs.typesFromNames })}
          value={answers.typesFromNames}
          onChange={(typesFromNames) => answer({ typesFromNames })}
        />
      )}
    </>
  );
};
