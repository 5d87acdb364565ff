import { useTranslation } from "react-i18next";
import { Choices } from "../../components/controls/Choices";

/** Areas such as lips and eyes, then the types within the chosen one. A row that would change nothing is left out. */
export const ShadeFilters = ({ groups, isMixed, value, onChange }) => {
  const { t } = useTranslation();
  const types = (value.area || isMixed ? groups.find(({ area }) => area === value.area) : groups[0])?.types ?? [];
  return (
    <>
      {isMixed && groups.length > 0 && (
        <Choices
          scroll
          label={t("shades.area")}
          value={value.area}
          onChange={(area) => onChange({ area, type: null })}
          options={[
            { value: null, title: t("common.all") },
            ...groups.map(({ area }) => ({ value: area, title: t(`shades.areas.${area}`) })),
          ]}
        />
      )}
      {types.length > 1 && (
        <Choices
          scroll
          label={t("common.fields.type")}
          value={value.type}
          onChange={(type) => onChange({ ...value, type })}
          options={[
            { value: null, title: t("shades.anyType") },
            ...types.map((type) => ({ value: type, title: t(`common.types.${type}`) })),
          ]}
        />
      )}
    </>
  );
};
