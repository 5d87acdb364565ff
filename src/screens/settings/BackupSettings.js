import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useFormat } from "../../components/app/useFormat";
import { Text } from "../../components/controls/Text";
import { Banner } from "../../components/feedback/Banner";
import { useAsk } from "../../components/feedback/Dialogs";
import { useToast } from "../../components/feedback/Toasts";
import { WorkStatus } from "../../components/feedback/WorkStatus";
import { Section } from "../../components/layout/Section";
import { DAILY_KEPT } from "../../rules/backups/retention";
import { backUpNow, saveBackupFile, selectMaySaveBackupFile } from "../../store/backups/backupActions";
import { openBackupFile, openListedBackup } from "../../store/backups/restoreActions";
import { listBackups, selectBackups, selectDailyBackupFailed } from "../../store/slices/backups.slice";
import { dayOf } from "../../utils/days";
import { useAttempt } from "../hooks/useAttempt";
import { useLongWork } from "../hooks/useLongWork";
import { usePlanGate } from "../hooks/usePlanGate";
import { RestoreDialog } from "./RestoreDialog";
import { WorkRow } from "./WorkRow";

const ICONS = { daily: "history", safety: "lifebuoy" };

export const BackupSettings = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const ask = useAsk();
  const toast = useToast();
  const attempt = useAttempt();
  const { allowed, guard, offer } = usePlanGate("backups");
  const { run, work, failure } = useLongWork();
  const backups = useSelector(selectBackups) ?? [];
  const maySave = useSelector(selectMaySaveBackupFile);
  const dailyFailed = useSelector(selectDailyBackupFailed);
  const [missingPhotos, setMissingPhotos] = useState(0);

  useEffect(() => void attempt(listBackups()), [attempt]);

  const whenOf = ({ createdAt }) =>
    t("backups.when", { day: format.day(dayOf(createdAt)), time: format.time(createdAt) });

  const backUp = async () => {
    const { ok, value } = await run("writing", backUpNow);
    if (ok) toast({ message: t(`backups.outcome.${value}`) });
  };

  const save = async () => setMissingPhotos((await run("writing", saveBackupFile)).value?.missingPhotos ?? 0);

  const restore = async (toThunk) => {
    const { value: backup } = await run("checking", toThunk);
    if (!backup) return;
    const isRestored = await ask.custom(RestoreDialog, { backup, when: whenOf(backup) });
    if (isRestored) toast({ message: t("backups.restored") });
    await attempt(backup.close);
  };

  const rowFor = (name, icon) => ({
    icon,
    title: t(`backups.${name}`),
    subtitle: t(`backups.${name}Hint`, { kept: DAILY_KEPT }),
    disabled: !!work,
  });

  return (
    <Section title={t("backups.title")}>
      {dailyFailed && <Banner tone="warn" icon="alert-outline" message={t("backups.dailyFailed")} />}
      <WorkRow {...rowFor("now", "content-save-outline")} isLocked={!allowed} onPress={guard(backUp)} />
      <WorkRow {...rowFor("save", "tray-arrow-up")} isLocked={!maySave} onPress={maySave ? save : offer} />
      <WorkRow {...rowFor("fromFile", "tray-arrow-down")} onPress={() => restore(openBackupFile)} />
      <WorkStatus message={work && t(`backups.${work.name}`)} progress={work?.progress} failure={failure} />
      {missingPhotos > 0 && (
        <Banner tone="warn" icon="image-off-outline" message={t("backups.missingPhotos", { count: missingPhotos })} />
      )}
      {backups.length > 0 && (
        <Text variant="strong" heading={3}>
          {t("backups.onDevice")}
        </Text>
      )}
      {backups.map((backup) => (
        <WorkRow
          key={backup.id}
          quiet
          icon={ICONS[backup.kind]}
          title={whenOf(backup)}
          subtitle={t(`backups.kinds.${backup.kind}`, { count: backup.productCount })}
          label={t(`backups.labels.${backup.kind}`, { when: whenOf(backup) })}
          disabled={!!work}
          onPress={() => restore((onProgress) => openListedBackup(backup, onProgress))}
        />
      ))}
    </Section>
  );
};
