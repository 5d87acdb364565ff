import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { SwitchRow } from "../../components/controls/SwitchRow";
import { Text } from "../../components/controls/Text";
import { Banner } from "../../components/feedback/Banner";
import { Section } from "../../components/layout/Section";

/** What stands above each tab's list. */
export const TabNote = ({ tab, choices, preview, fresh, tickedCount }) => {
  const { t } = useTranslation();
  const note = (key) => (
    <Text variant="small" muted>
      {t(`sheets.note.${key}`)}
    </Text>
  );

  if (tab === "problems") {
    if (preview.problems.length > 0) return note("problems");
    return preview.needs.name ? null : <Banner tone="good" icon="check" message={t("sheets.note.noProblems")} />;
  }

  if (tab === "columns") {
    if (preview.isOwn) return note("own");
    return (
      <>
        <SwitchRow
          quiet
          title={t("sheets.ask.hasHeaders", { row: choices.table.headerIndex + 1 })}
          value={preview.answers.hasHeaders}
          onChange={(hasHeaders) => choices.answer({ hasHeaders })}
        />
        {note("columns")}
      </>
    );
  }

  if (fresh.length === 0) return note(preview.entries.length > 0 ? "nothingNew" : "noProducts");
  const hasAll = tickedCount === fresh.length;
  return (
    <Section
      small
      title={t("sheets.ticked", { ticked: tickedCount, total: fresh.length })}
      action={
        <Button
          kind="link"
          title={t(hasAll ? "sheets.tickNone" : "sheets.tickAll")}
          onPress={() => choices.untick(hasAll ? fresh.map(({ row }) => row) : [])}
        />
      }
    />
  );
};
