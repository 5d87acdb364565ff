import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { Row } from "../../components/controls/Row";
import { Text } from "../../components/controls/Text";
import { Sheet } from "../../components/feedback/Sheet";
import { WorkStatus } from "../../components/feedback/WorkStatus";
import { SideBySide } from "../../components/layout/SideBySide";
import { restoreBackup } from "../../store/backups/restoreActions";
import { useLongWork } from "../hooks/useLongWork";

const ICONS = { back: "plus-circle-outline", changed: "swap-horizontal", gone: "minus-circle-outline" };
const COUNTS = { product: "common.products", useLog: "common.uses", photo: "backups.photos", other: "backups.others" };

/** Shows what a checked backup would change, and restores it. Answers whether it did. */
export const RestoreDialog = ({ backup, when, onAnswer }) => {
  const { t } = useTranslation();
  const { run, work, failure } = useLongWork();

  const restore = async () => {
    const { ok } = await run("restore", (onProgress) => restoreBackup(backup, onProgress));
    if (ok) onAnswer(true);
  };

  // Once begun, a restore runs to its end, and the backup must stay open until then.
  const cancel = () => !work && onAnswer(false);

  const changes = Object.entries(backup.summary).flatMap(([way, { names, ...counts }]) => {
    const parts = Object.keys(COUNTS).flatMap((name) => (counts[name] ? t(COUNTS[name], { count: counts[name] }) : []));
    const listed = [...names, ...(counts.product > names.length ? ["…"] : [])].join(", ");
    return parts.length > 0 ? { way, counted: parts.join(" · "), listed } : [];
  });

  return (
    <Sheet
      title={t("backups.confirm.title")}
      onClose={cancel}
      footer={
        <>
          <WorkStatus message={work && t("backups.restoring")} progress={work?.progress ?? 0} failure={failure} />
          {!work && (
            <SideBySide>
              <Button kind="quiet" title={t("common.cancel")} onPress={cancel} />
              <Button title={t("common.restore")} onPress={restore} />
            </SideBySide>
          )}
        </>
      }
    >
      <Text>{t(changes.length > 0 ? "backups.confirm.message" : "backups.confirm.same", { when })}</Text>
      {changes.map(({ way, counted, listed }) => (
        <Row key={way} icon={ICONS[way]} title={t(`backups.confirm.${way}`)} subtitle={counted}>
          {!!listed && <Text variant="small">{listed}</Text>}
        </Row>
      ))}
      <Text variant="small" muted>
        {t("backups.confirm.safety")}
      </Text>
    </Sheet>
  );
};
