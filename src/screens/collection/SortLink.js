import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { Button } from "../../components/controls/Button";
import { useAsk } from "../../components/feedback/Dialogs";
import { SORTS } from "../../rules/sorting";
import { browse } from "../../store/slices/browse.slice";
import { saveSettings, selectSettings } from "../../store/slices/settings.slice";
import { useAttempt } from "../hooks/useAttempt";

export const sortOptions = (t) => SORTS.map((value) => ({ value, title: t(`catalogue.sorts.${value}`) }));

export const SortLink = () => {
  const { t } = useTranslation();
  const ask = useAsk();
  const attempt = useAttempt();
  const dispatch = useDispatch();
  const current = useSelector((state) => selectSettings(state).sort);

  const choose = async () => {
    const sort = await ask.choose({ title: t("catalogue.sortBy"), options: sortOptions(t), selected: current });
    if (!sort) return;
    dispatch(browse());
    await attempt(saveSettings({ sort }));
  };

  return <Button kind="link" title={t(`catalogue.sortedBy.${current}`)} onPress={choose} />;
};
