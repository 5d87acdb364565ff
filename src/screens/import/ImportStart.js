import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { Row } from "../../components/controls/Row";
import { EmptyState } from "../../components/feedback/EmptyState";
import { WorkStatus } from "../../components/feedback/WorkStatus";
import { Screen } from "../../components/layout/Screen";

const TIPS = { columns: "table-column", preview: "eye-outline", notes: "note-text-outline" };

export const ImportStart = ({ isReading, failure, onChoose }) => {
  const { t } = useTranslation();
  return (
    <Screen
      title={t("sheets.title")}
      footer={<Button title={t("sheets.choose")} disabled={isReading} onPress={onChoose} />}
    >
      <WorkStatus message={isReading && t("sheets.reading")} failure={failure} />
      {!isReading && (
        <>
          <EmptyState icon="table-arrow-left" title={t("sheets.start.title")} message={t("sheets.start.message")} />
          {Object.entries(TIPS).map(([tip, icon]) => (
            <Row
              key={tip}
              icon={icon}
              title={t(`sheets.tips.${tip}.title`)}
              subtitle={t(`sheets.tips.${tip}.message`)}
            />
          ))}
        </>
      )}
    </Screen>
  );
};
