import "./pluralRules";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { en } from "../../data/locales/en";
import { LANGUAGES } from "../../data/locales/languages";
import { setPageLanguage } from "./pageLanguage";

/** The chosen language, else the phone's first that we have, written with the phone's region: "en-GB". */
export const localeFor = (chosen, phoneLocales) => {
  const preferred = phoneLocales.find(({ languageCode }) =>
    chosen ? languageCode === chosen : languageCode in LANGUAGES
  );
  const language = chosen ?? preferred?.languageCode ?? "en";
  return preferred?.regionCode ? `${language}-${preferred.regionCode}` : language;
};

export const applyLocale = async (locale) => {
  if (!i18next.isInitialized) {
    await i18next.use(initReactI18next).init({
      lng: "en",
      fallbackLng: "en",
      initAsync: false,
      resources: { en: { translation: en } },
      // React never treats text as markup.
      interpolation: { escapeValue: false },
    });
  }
  const [language] = locale.split("-");
  if (!i18next.hasResourceBundle(language, "translation")) {
    i18next.addResourceBundle(language, "translation", await LANGUAGES[language].load());
  }
  if (i18next.language !== locale) await i18next.changeLanguage(locale);
  setPageLanguage(locale);
};
