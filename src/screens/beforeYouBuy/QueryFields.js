import { useTranslation } from "react-i18next";
import { Field } from "../../components/controls/Field";
import { SelectField } from "../../components/controls/SelectField";
import { useAsk } from "../../components/feedback/Dialogs";
import { SideBySide } from "../../components/layout/SideBySide";
import { CATEGORIES, CATEGORY_ICONS } from "../../data/categories";

export const QueryFields = ({ query, onChange }) => {
  const { t } = useTranslation();
  const ask = useAsk();
  const titleOf = (category) => t(category ? `common.categories.${category}` : "planning.buying.anyCategory");

  const chooseCategory = async () => {
    const category = await ask.choose({
      title: t("common.fields.category"),
      selected: query.category,
      options: [null, ...CATEGORIES].map((value) => ({
        value,
        title: titleOf(value),
        icon: CATEGORY_ICONS[value] ?? "view-grid-outline",
      })),
    });
    if (category !== undefined) onChange({ category });
  };

  const field = (name, props) => (
    <Field
      label={t(`common.fields.${name}`)}
      value={query[name]}
      onChangeText={(text) => onChange({ [name]: text })}
      autoCorrect={false}
      {...props}
    />
  );

  return (
    <>
      {field("name", { hint: query.credit })}
      <SideBySide>
        {field("brand")}
        {field("shade")}
      </SideBySide>
      <SideBySide>
        <SelectField label={t("common.fields.category")} value={titleOf(query.category)} onPress={chooseCategory} />
        {field("barcode", { inputMode: "numeric" })}
      </SideBySide>
    </>
  );
};
