import { useTranslation } from "react-i18next";
import { Text } from "../components/controls/Text";
import { Screen } from "../components/layout/Screen";
import { Section } from "../components/layout/Section";
import { BackupSettings } from "./settings/BackupSettings";
import { ExportSettings } from "./settings/ExportSettings";
import { HeatSettings } from "./settings/HeatSettings";
import { LanguageSettings } from "./settings/LanguageSettings";
import { PlanSettings } from "./settings/PlanSettings";
import { ServerSettings } from "./settings/ServerSettings";
import { SyncSettings } from "./settings/SyncSettings";

export const Settings = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.menu.to.Settings")}>
      <PlanSettings />
      <HeatSettings />
      <ExportSettings />
      <BackupSettings />
      <SyncSettings />
      <ServerSettings />
      <LanguageSettings />
      <Section title={t("common.settings.about")}>
        <Text variant="small" muted>
          {t("common.settings.privacy")}
        </Text>
        <Text variant="small" muted>
          {t("common.disclaimer")}
        </Text>
      </Section>
    </Screen>
  );
};
