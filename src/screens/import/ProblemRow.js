import { useTranslation } from "react-i18next";
import { Row } from "../../components/controls/Row";
import { Text } from "../../components/controls/Text";
import { describeProblem } from "../../rules/sheets/previewSheet";

export const ProblemRow = ({ problem }) => {
  const { t } = useTranslation();
  const { row, column, text, outcome } = problem;
  return (
    <Row
      icon={outcome === "leftOut" ? "table-row-remove" : "note-text-outline"}
      title={t(column ? "sheets.place.cell" : "sheets.place.row", { row, column })}
    >
      <Text variant="small" numberOfLines={2}>
        {text.slice(0, 200)}
      </Text>
      <Text variant="small" muted>
        {describeProblem(problem, t)}
      </Text>
    </Row>
  );
};
