import { useTranslation } from "react-i18next";
import { useErrorText } from "../../components/app/useErrorText";
import { Button } from "../../components/controls/Button";
import { FieldError } from "../../components/controls/FieldError";
import { SideBySide } from "../../components/layout/SideBySide";
import { JobProgress } from "../../components/vision/JobProgress";
import { readLabel } from "../../store/visionActions";
import { useVisionJob } from "../hooks/useVisionJob";

/** Takes or chooses a photo of a label, and gives its text to `onRead`. */
export const LabelReader = ({ onRead }) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { run, cancel, progress, error } = useVisionJob();

  const readFrom = (source) => async () => {
    const text = await run((options) => readLabel(source, options));
    if (text) onRead(text);
  };

  return progress === null ? (
    <>
      <SideBySide min={200}>
        <Button kind="blush" icon="camera-outline" title={t("ingredients.takePhoto")} onPress={readFrom("camera")} />
        <Button kind="blush" icon="image-outline" title={t("ingredients.choosePhoto")} onPress={readFrom("library")} />
      </SideBySide>
      <FieldError message={errorText(error)} />
    </>
  ) : (
    <>
      <JobProgress title={t("ingredients.reading")} value={progress} />
      <Button kind="quiet" title={t("common.cancel")} onPress={cancel} />
    </>
  );
};
