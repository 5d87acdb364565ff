// A phone has no page to label.
export const setPageLanguage = () => {};
