/** Each language under its own name. English is always loaded, as the fallback; the others load when chosen. */
export const LANGUAGES = {
  en: { name: "English" },
  es: { name: "Español", load: async () => (await import("./es.js")).es },
  pl: { name: "Polski", load: async () => (await import("./pl.js")).pl },
};
