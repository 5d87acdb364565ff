import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Banner } from "../../components/feedback/Banner";
import { selectNoticeMatchesOf } from "../../store/slices/notices.slice";

/** A recall should not wait behind a tab. */
export const RecallWarning = ({ product, onPress }) => {
  const { t } = useTranslation();
  const count = useSelector((state) => selectNoticeMatchesOf(state, product.id).length);
  return (
    count > 0 && (
      <Banner
        tone="bad"
        icon="shield-alert-outline"
        title={t("catalogue.detail.recalls", { count })}
        onPress={onPress}
      />
    )
  );
};
