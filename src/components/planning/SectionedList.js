import { useMemo } from "react";
import { Text } from "../controls/Text";
import { List } from "../layout/List";
import { Section } from "../layout/Section";

const typeOf = (row) => row.type;

const rowsOf = (sections, keyOf) =>
  sections.flatMap((section) => {
    const rows = section.items.map((item) => ({ type: "item", id: `${section.id}/${keyOf(item)}`, section, item }));
    if (rows.length === 0 && !section.whenEmpty) return [];
    return [{ type: "heading", id: section.id, section }, ...rows];
  });

const byId = (item) => item.id;

/** A List of `[{ id, title, aside, items, whenEmpty }]`. A section with no items shows `whenEmpty`, or is left out. */
export const SectionedList = ({ sections, keyOf = byId, renderItem, ...list }) => {
  const rows = useMemo(() => rowsOf(sections, keyOf), [sections, keyOf]);
  const renderRow = ({ item: { type, section, item } }) =>
    type === "item" ? (
      renderItem(item, section)
    ) : (
      <Section
        title={section.title}
        action={
          !!section.aside && (
            <Text variant="small" muted>
              {section.aside}
            </Text>
          )
        }
      >
        {section.items.length === 0 && <Text muted>{section.whenEmpty}</Text>}
      </Section>
    );
  return <List data={rows} getItemType={typeOf} renderItem={renderRow} {...list} />;
};
