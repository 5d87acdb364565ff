import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import { useErrorText } from "../../components/app/useErrorText";
import { Button } from "../../components/controls/Button";
import { FieldError } from "../../components/controls/FieldError";
import { Text } from "../../components/controls/Text";
import { Sheet } from "../../components/feedback/Sheet";
import { SideBySide } from "../../components/layout/SideBySide";
import { usePhotoAddress } from "../../components/photos/usePhotoAddress";
import { JobProgress } from "../../components/vision/JobProgress";
import { PreviewPane } from "../../components/vision/PreviewPane";
import { colors, space } from "../../data/theme";
import { storeCutOut } from "../../store/photoActions";
import { previewCutOut } from "../../store/visionActions";
import { useVisionJob } from "../hooks/useVisionJob";

/** For `ask.custom`. Starts at once, and answers with the stored cut-out, or undefined to keep the original. */
export const CutOutSheet = ({ photo, onAnswer }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const errorText = useErrorText();
  const original = usePhotoAddress(photo);
  const { run, progress, error } = useVisionJob();
  const [preview, setPreview] = useState(null);
  const [storing, setStoring] = useState({ isBusy: false, error: null });

  const start = useCallback(() => run((options) => previewCutOut(photo, options)).then(setPreview), [run, photo]);
  useEffect(() => void start(), [start]);

  const accept = () => {
    setStoring({ isBusy: true });
    dispatch(storeCutOut(photo, preview)).then(onAnswer, (failure) => setStoring({ error: failure }));
  };
  // Closing halfway through storing would leave files that nothing refers to.
  const close = () => storing.isBusy || onAnswer(undefined);

  const isWorking = !preview && !error;
  const footer = (
    <SideBySide>
      <Button kind="blush" title={t(isWorking ? "common.cancel" : "vision.keep")} onPress={close} />
      {preview && <Button title={t("vision.use")} busy={storing.isBusy} onPress={accept} />}
      {error && error.key !== "vision.noProduct" && <Button title={t("common.retry")} onPress={start} />}
    </SideBySide>
  );

  return (
    <Sheet title={t("vision.remove")} onClose={close} footer={footer}>
      <View style={styles.panes}>
        <PreviewPane title={t("vision.before")} uri={original} />
        <PreviewPane
          title={t("vision.after")}
          uri={preview}
          icon={error ? "image-off-outline" : "auto-fix"}
          fill={colors.row}
        />
      </View>
      {isWorking && <JobProgress title={t("vision.working")} value={progress ?? 0} />}
      <FieldError message={errorText(error ?? storing.error)} />
      {!error && (
        <Text aria-live="polite" variant="small" muted>
          {t(preview ? "vision.check" : "vision.onDevice")}
        </Text>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  panes: { flexDirection: "row", gap: space.sm },
});
