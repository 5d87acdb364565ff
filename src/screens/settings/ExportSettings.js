import { useTranslation } from "react-i18next";
import { useFormat } from "../../components/app/useFormat";
import { WorkStatus } from "../../components/feedback/WorkStatus";
import { Section } from "../../components/layout/Section";
import { exportCsv, exportPdf } from "../../store/exportActions";
import { useLongWork } from "../hooks/useLongWork";
import { usePlanGate } from "../hooks/usePlanGate";
import { WorkRow } from "./WorkRow";

export const ExportSettings = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { allowed, guard } = usePlanGate("export");
  const { run, work, failure } = useLongWork();

  const kinds = [
    ["csv", "file-table-outline", exportCsv],
    ["pdf", "file-document-outline", (onProgress) => exportPdf({ t, format }, onProgress)],
  ];
  return (
    <Section title={t("sheets.export.title")}>
      {kinds.map(([kind, icon, toThunk]) => (
        <WorkRow
          key={kind}
          icon={icon}
          title={t(`sheets.export.${kind}`)}
          subtitle={t(`sheets.export.${kind}Hint`)}
          isLocked={!allowed}
          disabled={!!work}
          onPress={guard(() => run(kind, toThunk))}
        />
      ))}
      <WorkStatus message={work && t("sheets.export.working")} progress={work?.progress} failure={failure} />
    </Section>
  );
};
