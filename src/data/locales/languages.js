/** Each language under its own name. English is always loaded, as the fallback. */
export const LANGUAGES = {
  en: { name: "English" },
};
