import { useTranslation } from "react-i18next";
import { Row } from "../../components/controls/Row";
import { describeProblem } from "../../rules/sheets/previewSheet";

export const ProblemRow = ({ problem }) => {
  const { t } = useTranslation();
  const { row, column, outcome } = problem;
  return (
    <Row
      icon={outcome === "leftOut" ? "table-row-remove" : "note-text-outline"}
      title={t(column ? "sheets.place.cell" : "sheets.place.row", { row, column })}
      subtitle={describeProblem(problem, t)}
    />
  );
};
