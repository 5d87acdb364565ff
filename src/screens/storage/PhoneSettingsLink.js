import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";
import { Button } from "../../components/controls/Button";

/** After a refusal a phone does not prompt again, so location can only be allowed in its settings. */
export const PhoneSettingsLink = () => {
  const { t } = useTranslation();
  if (Platform.OS === "web") return null;
  return <Button kind="link" title={t("heat.settings.openPhoneSettings")} onPress={() => Linking.openSettings()} />;
};
