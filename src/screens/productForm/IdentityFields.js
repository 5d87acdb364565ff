import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { SelectField } from "../../components/controls/SelectField";
import { useAsk } from "../../components/feedback/Dialogs";
import { SideBySide } from "../../components/layout/SideBySide";
import { CATEGORIES, CATEGORY_ICONS, typesIn } from "../../data/categories";
import { selectKnownBrands } from "../../store/slices/browse.slice";
import { ShadeColorButton } from "./ShadeColorButton";
import { Suggestions } from "./Suggestions";
import { TextEntry } from "./TextEntry";
import { useFormField } from "./useFormField";

export const IdentityFields = ({ focusOn }) => {
  const { t } = useTranslation();
  const ask = useAsk();
  const brands = useSelector(selectKnownBrands);
  const photos = useWatch({ name: "photos" });
  const { props: category } = useFormField("category");
  const { props: type } = useFormField("type");
  const { props: color } = useFormField("shadeColor");

  const chooseCategory = async () => {
    const options = CATEGORIES.map((value) => ({
      value,
      icon: CATEGORY_ICONS[value],
      title: t(`common.categories.${value}`),
    }));
    const chosen = await ask.choose({ title: category.label, options, selected: category.value });
    if (!chosen) return;
    category.onChange(chosen);
    if (!typesIn(chosen).includes(type.value)) type.onChange(null);
  };

  const chooseType = async () => {
    const options = [null, ...typesIn(category.value)].map((value) => ({
      value,
      title: t(value ? `common.types.${value}` : "common.notSet"),
    }));
    const chosen = await ask.choose({ title: type.label, options, selected: type.value });
    if (chosen !== undefined) type.onChange(chosen);
  };

  return (
    <>
      <TextEntry name="name" autoCapitalize="words" autoCorrect={false} />
      <TextEntry name="brand" autoCapitalize="words" autoCorrect={false} />
      <Suggestions name="brand" options={brands} />
      <SideBySide>
        <SelectField
          label={category.label}
          error={category.error}
          value={t(`common.categories.${category.value}`)}
          onPress={chooseCategory}
        />
        <SelectField
          label={type.label}
          value={type.value && t(`common.types.${type.value}`)}
          placeholder={t("common.notSet")}
          onPress={chooseType}
        />
      </SideBySide>
      <TextEntry
        name="shade"
        autoFocus={focusOn === "shade"}
        autoCapitalize="words"
        autoCorrect={false}
        trailing={<ShadeColorButton value={color.value} onChange={color.onChange} photos={photos} />}
      />
    </>
  );
};
