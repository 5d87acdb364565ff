import { useIsFocused } from "@react-navigation/native";
import { useCameraPermissions } from "expo-camera";
import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useSelector } from "react-redux";
import { Button } from "../../components/controls/Button";
import { Text } from "../../components/controls/Text";
import { Busy } from "../../components/feedback/Busy";
import { EmptyState } from "../../components/feedback/EmptyState";
import { BarcodeCamera } from "../../components/scanner/BarcodeCamera";
import { selectIsForeground } from "../../store/slices/app.slice";

/** The camera, or the reason why there is none. */
export const Viewfinder = ({ onCode }) => {
  const { t } = useTranslation();
  const [permission, askPermission, readPermission] = useCameraPermissions({ get: false });
  const [failed, setFailed] = useState(false);
  const fail = useCallback(() => setFailed(true), []);
  const focused = useIsFocused();
  const foreground = useSelector(selectIsForeground);
  const denied = permission?.granted === false;

  useEffect(() => {
    if (!failed) askPermission().catch(fail);
  }, [failed, askPermission, fail]);

  // The user may be coming back from the phone's settings.
  useEffect(() => {
    if (denied && foreground) readPermission().catch(fail);
  }, [denied, foreground, readPermission, fail]);

  if (denied) {
    return (
      <EmptyState icon="camera-off-outline" title={t("scanner.denied.title")} message={t("scanner.denied.message")}>
        {permission.canAskAgain ? (
          <Button kind="blush" title={t("common.retry")} onPress={() => askPermission().catch(fail)} />
        ) : (
          <Button kind="blush" title={t("scanner.denied.settings")} onPress={() => Linking.openSettings()} />
        )}
      </EmptyState>
    );
  }
  if (failed) {
    return (
      <EmptyState icon="camera-off-outline" title={t("scanner.failed.title")} message={t("scanner.failed.message")}>
        <Button kind="blush" title={t("common.retry")} onPress={() => setFailed(false)} />
      </EmptyState>
    );
  }
  if (!permission) return <Busy message={t("scanner.starting")} />;
  return (
    <>
      {focused && <BarcodeCamera onCode={onCode} onFail={fail} />}
      <Text muted centered>
        {t("scanner.aim")}
      </Text>
    </>
  );
};
