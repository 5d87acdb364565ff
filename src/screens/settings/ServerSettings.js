import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { useDevice } from "../../components/app/DeviceContext";
import { Row } from "../../components/controls/Row";
import { useAsk } from "../../components/feedback/Dialogs";
import { useToast } from "../../components/feedback/Toasts";
import { Section } from "../../components/layout/Section";
import { parseServerAddress } from "../../rules/serverAddress";
import { isServerUp } from "../../store/services/healthApi";
import { saveSettings, selectSettings } from "../../store/slices/settings.slice";

export const ServerSettings = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const ask = useAsk();
  const toast = useToast();
  const { defaultServerUrl } = useDevice();
  const chosen = useSelector((state) => selectSettings(state).serverUrl);

  const change = async () => {
    const text = await ask.prompt({
      title: t("heat.server.title"),
      message: t("heat.server.about"),
      label: t("heat.server.address"),
      hint: defaultServerUrl ? t("heat.server.blankForDefault", { address: defaultServerUrl }) : undefined,
      value: chosen,
      inputMode: "url",
      autoCapitalize: "none",
      autoCorrect: false,
      validate: (typed) => (typed && !parseServerAddress(typed) ? { key: "heat.server.invalid" } : null),
      save: (typed) => dispatch(saveSettings({ serverUrl: parseServerAddress(typed) })),
    });
    const address = text === undefined ? null : (parseServerAddress(text) ?? defaultServerUrl);
    if (!address) return;
    const isUp = await dispatch(isServerUp(address));
    toast({ message: t(isUp ? "heat.server.answered" : "heat.server.silent"), failed: !isUp });
  };

  return (
    <Section title={t("heat.server.title")}>
      <Row
        icon="server-outline"
        title={t("heat.server.address")}
        subtitle={chosen ?? defaultServerUrl ?? t("common.notSet")}
        onPress={change}
      />
    </Section>
  );
};
