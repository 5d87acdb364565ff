import { useTranslation } from "react-i18next";
import { createFormat } from "../../rules/format";

const formats = {};

export const formatFor = (locale) => (formats[locale] ??= createFormat(locale));

export const useFormat = () => formatFor(useTranslation().i18n.language);
