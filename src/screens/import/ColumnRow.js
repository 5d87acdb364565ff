import { useTranslation } from "react-i18next";
import { Icon } from "../../components/controls/Icon";
import { Row } from "../../components/controls/Row";
import { Text } from "../../components/controls/Text";
import { useAsk } from "../../components/feedback/Dialogs";
import { colors } from "../../data/theme";
import { COLUMN_FIELDS, EXTRA, LEFT_OUT, withColumnField } from "../../rules/sheets/columns";

const TITLE_KEYS = {
  price: "common.fields.priceMinor",
  [EXTRA]: "sheets.column.extra",
  [LEFT_OUT]: "sheets.column.leftOut",
};
const SAMPLES_SHOWN = 3;

export const ColumnRow = ({ column: { index, header, field, samples }, preview, onAnswer }) => {
  const { t } = useTranslation();
  const ask = useAsk();
  const titleOf = (name) => t(TITLE_KEYS[name] ?? `common.fields.${name}`);
  const examples = [...new Set(samples)].slice(0, SAMPLES_SHOWN).join(", ").slice(0, 120);

  const choose = async () => {
    const options = COLUMN_FIELDS.map((value) => ({ value, title: titleOf(value) }));
    const chosen = await ask.choose({
      title: t("sheets.column.ask", { header }),
      message: examples,
      options,
      selected: field,
    });
    if (chosen) onAnswer({ columns: withColumnField(preview.columns, index, chosen) });
  };

  return (
    <Row
      quiet={field === EXTRA || field === LEFT_OUT}
      title={header}
      label={`${header}: ${titleOf(field)}`}
      onPress={choose}
      end={<Icon name="chevron-down" size={20} />}
    >
      <Text variant="small" muted numberOfLines={1}>
        {examples}
      </Text>
      <Text variant="smallStrong" color={colors.accent}>
        {t("sheets.column.goesTo", { field: titleOf(field) })}
      </Text>
    </Row>
  );
};
