import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { Chip } from "../../components/controls/Chip";
import { ChipRow } from "../../components/controls/ChipRow";
import { Row } from "../../components/controls/Row";
import { Tick } from "../../components/controls/Tick";
import { SearchSheet } from "../../components/feedback/SearchSheet";
import { Section } from "../../components/layout/Section";
import { toggled } from "../../utils/collections";
import { fold } from "../../utils/text";

const CHIPS_SHOWN = 8;

const foldedName = ({ name }) => fold(name);

/** Any number of `options`, `[{ key, name }]`. The first few are chips, and the rest are a search away. */
export const FilterChips = ({ title, options, value, onChange }) => {
  const { t } = useTranslation();
  const [searching, setSearching] = useState(false);
  if (options.length === 0) return null;
  const toggle = (key) => onChange(toggled(value, key));
  const seeAll = options.length > CHIPS_SHOWN && (
    <Button
      kind="link"
      title={t("catalogue.filters.seeAll")}
      label={`${t("catalogue.filters.seeAll")}: ${title}`}
      onPress={() => setSearching(true)}
    />
  );
  return (
    <Section small title={title} action={seeAll}>
      <ChipRow>
        {options
          .filter(({ key }, index) => index < CHIPS_SHOWN || value.includes(key))
          .map(({ key, name }) => (
            <Chip key={key} role="checkbox" title={name} selected={value.includes(key)} onPress={() => toggle(key)} />
          ))}
      </ChipRow>
      {searching && (
        <SearchSheet
          title={title}
          items={options}
          foldedTextOf={foldedName}
          keyExtractor={({ key }) => key}
          onClose={() => setSearching(false)}
          footer={<Button title={t("common.done")} onPress={() => setSearching(false)} />}
          renderItem={({ item: { key, name } }) => (
            <Row
              role="checkbox"
              aria-checked={value.includes(key)}
              title={name}
              end={<Tick checked={value.includes(key)} />}
              onPress={() => toggle(key)}
            />
          )}
        />
      )}
    </Section>
  );
};
