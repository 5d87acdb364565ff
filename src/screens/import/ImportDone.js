import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { useToast } from "../../components/feedback/Toasts";
import { WorkStatus } from "../../components/feedback/WorkStatus";
import { Screen } from "../../components/layout/Screen";
import { useLongWork } from "../hooks/useLongWork";

export const ImportDone = ({ result: { count, archived, undo }, onUndone, onStartAgain, onFinish }) => {
  const { t } = useTranslation();
  const toast = useToast();
  const { run, work, failure } = useLongWork();

  const takeBack = async () => {
    if (!(await run("undo", () => undo)).ok) return;
    toast({ message: t("sheets.done.undone") });
    onUndone();
  };

  return (
    <Screen title={t("sheets.title")}>
      <WorkStatus failure={failure} />
      <EmptyState
        icon="check"
        title={t("sheets.done.title", { count })}
        message={archived > 0 && t("sheets.done.archived", { count: archived })}
      >
        <Button title={t("sheets.done.finish")} disabled={!!work} onPress={onFinish} />
        <Button kind="blush" title={t("common.undo")} busy={!!work} onPress={takeBack} />
        <Button kind="link" title={t("sheets.another")} disabled={!!work} onPress={onStartAgain} />
      </EmptyState>
    </Screen>
  );
};
