import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Button } from "../../components/controls/Button";
import { HeatNote } from "../../components/storage/HeatNote";
import { checkHeat } from "../../store/heatCheck";
import { selectNoReadingReason } from "../../store/slices/heat.slice";
import { useAttempt } from "../hooks/useAttempt";
import { useHeatSwitch } from "../hooks/useHeatSwitch";
import { PhoneSettingsLink } from "./PhoneSettingsLink";

const OFF = ["off", "denied"];
const WORTH_RETRYING = ["location", "server", "answer", "noStation", "stale"];
const WRONG_ADDRESS = ["noServer", "answer"];

/** Why there is no reading, and what to do about it. */
export const NoReading = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const turnOn = useHeatSwitch();
  const reason = useSelector(selectNoReadingReason);
  const links = [
    reason === "denied" && <PhoneSettingsLink key="phone" />,
    OFF.includes(reason) && <Button key="on" kind="link" title={t("heat.settings.setUp")} onPress={() => turnOn()} />,
    WRONG_ADDRESS.includes(reason) && (
      <Button
        key="address"
        kind="link"
        title={t("common.menu.to.Settings")}
        onPress={() => navigation.navigate("Settings")}
      />
    ),
    WORTH_RETRYING.includes(reason) && (
      <Button key="retry" kind="link" title={t("heat.reading.checkAgain")} onPress={() => attempt(checkHeat())} />
    ),
  ].filter(Boolean);
  return (
    <HeatNote title={t(`heat.noReading.${reason}.title`)} message={t(`heat.noReading.${reason}.message`)}>
      {links.length > 0 && links}
    </HeatNote>
  );
};
