import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Banner } from "../../components/feedback/Banner";
import { useAsk } from "../../components/feedback/Dialogs";
import { VersionSheet } from "../../components/sync/VersionSheet";
import { selectLosingVersion, settleVersion } from "../../store/sync/versions";
import { useUndoable } from "../hooks/useUndoable";

export const SyncConflict = ({ product }) => {
  const { t } = useTranslation();
  const ask = useAsk();
  const undoable = useUndoable();
  const version = useSelector((state) => selectLosingVersion(state, product));
  if (!version) return null;

  const compare = async () => {
    const picks = await ask.custom(VersionSheet, { product, version });
    if (picks) await undoable(settleVersion(version, picks), () => t("sync.conflict.settled"));
  };

  return (
    <Banner
      tone="warn"
      icon="call-split"
      title={t("sync.conflict.title")}
      message={t("sync.conflict.message")}
      onPress={compare}
    />
  );
};
