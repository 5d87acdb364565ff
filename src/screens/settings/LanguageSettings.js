import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useDevice } from "../../components/app/DeviceContext";
import { applyLocale, localeFor } from "../../components/app/language";
import { Choices } from "../../components/controls/Choices";
import { Section } from "../../components/layout/Section";
import { LANGUAGES } from "../../data/locales/languages";
import { saveSettings, selectSettings } from "../../store/slices/settings.slice";
import { useAttempt } from "../hooks/useAttempt";

export const LanguageSettings = () => {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { getLocales } = useDevice();
  const chosen = useSelector((state) => selectSettings(state).language);

  const choose = (language) =>
    attempt(async (dispatch) => {
      await applyLocale(localeFor(language, getLocales()));
      await dispatch(saveSettings({ language }));
    });

  const options = [
    { value: null, title: t("common.settings.phoneLanguage") },
    ...Object.entries(LANGUAGES).map(([value, { name }]) => ({ value, title: name })),
  ];
  return (
    <Section title={t("common.settings.language")}>
      <Choices label={t("common.settings.language")} options={options} value={chosen} onChange={choose} />
    </Section>
  );
};
