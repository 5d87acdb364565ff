import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Row } from "../../../components/controls/Row";
import { Busy } from "../../../components/feedback/Busy";
import { useAsk } from "../../../components/feedback/Dialogs";
import { useToast } from "../../../components/feedback/Toasts";
import { KeySheet } from "../../../components/sync/KeySheet";
import { spellSyncKey } from "../../../rules/syncKey";
import { selectSync } from "../../../store/slices/sync.slice";
import { deleteCloudData, revealSyncKey, signOut } from "../../../store/sync/account";
import { useAttempt } from "../../hooks/useAttempt";
import { useAccountTask } from "./useAccountTask";

export const AccountRows = () => {
  const { t } = useTranslation();
  const ask = useAsk();
  const toast = useToast();
  const attempt = useAttempt();
  const { busy, run } = useAccountTask();
  const provider = useSelector((state) => selectSync(state).session?.provider);

  const showKey = async () => {
    const { value: syncKey } = await attempt(revealSyncKey());
    if (syncKey) await ask.custom(KeySheet, { syncKey });
  };

  const leave = async () => {
    const { value: key } = await attempt(revealSyncKey());
    const here = { value: "here", icon: "logout", title: t("sync.signOut.here") };
    const everywhere = {
      value: "everywhere",
      icon: "devices",
      title: t("sync.signOut.everywhere"),
      subtitle: t("sync.signOut.everywhereHint"),
    };
    const choice = await ask.choose({
      title: t("sync.signOut.title"),
      message: key ? t("sync.signOut.keyMessage", { key: spellSyncKey(key) }) : t("sync.signOut.message"),
      // A device that holds the key would only sign itself in again.
      options: key ? [here] : [here, everywhere],
    });
    if (choice) await run(signOut({ everywhere: choice === "everywhere" }));
  };

  const deleteData = async () => {
    const isSure = await ask.confirm({
      destructive: true,
      title: t("sync.deleteCloud.title"),
      message: t("sync.deleteCloud.message"),
      confirm: t("common.delete"),
    });
    if (isSure && (await run(deleteCloudData())).ok) toast({ message: t("sync.deleteCloud.done") });
  };

  if (busy) return <Busy />;
  return (
    <>
      {provider === "key" && <Row icon="key-outline" title={t("sync.key.show")} onPress={showKey} />}
      <Row icon="logout" title={t("sync.signOut.action")} subtitle={t(`sync.signOut.as.${provider}`)} onPress={leave} />
      <Row icon="cloud-remove-outline" title={t("sync.deleteCloud.action")} onPress={deleteData} />
    </>
  );
};
