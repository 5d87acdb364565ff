/** Screen readers choose their voice by the page's language. */
export const setPageLanguage = (locale) => {
  document.documentElement.lang = locale;
};
