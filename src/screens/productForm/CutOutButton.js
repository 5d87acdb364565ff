import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { useAsk } from "../../components/feedback/Dialogs";
import { CutOutSheet } from "./CutOutSheet";

/** Gives `onChange` the photo to put in this one's place: a cut-out of it, or the original of a cut-out. */
export const CutOutButton = ({ photo, onChange }) => {
  const { t } = useTranslation();
  const ask = useAsk();
  if (!photo) return null;
  if (photo.original)
    return <Button kind="link" title={t("vision.restore")} onPress={() => onChange(photo.original)} />;

  const cutOut = async () => {
    const replacement = await ask.custom(CutOutSheet, { photo });
    if (replacement) onChange(replacement);
  };
  return <Button kind="link" title={t("vision.remove")} onPress={cutOut} />;
};
