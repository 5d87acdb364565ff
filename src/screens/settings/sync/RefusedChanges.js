import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Text } from "../../../components/controls/Text";
import { Banner } from "../../../components/feedback/Banner";
import { tones } from "../../../data/theme";
import { selectSync } from "../../../store/slices/sync.slice";

export const RefusedChanges = () => {
  const { t } = useTranslation();
  const { refused, refusedCount } = useSelector(selectSync);
  const products = useSelector((state) => state.records.product);
  if (refusedCount === 0) return null;

  const lineFor = ({ type, productId, reason }) => {
    const product = products[productId]?.name;
    return t(product ? "sync.refused.lineOf" : "sync.refused.line", {
      product,
      what: t(`sync.refused.types.${type}`),
      reason: t([`sync.refused.reasons.${reason}`, "sync.refused.reasons.invalid"]),
    });
  };

  return (
    <Banner
      tone="bad"
      icon="alert-circle-outline"
      title={t("sync.refused.title", { count: refusedCount })}
      message={t("sync.refused.message")}
    >
      {refused.map((refusal) => (
        <Text key={`${refusal.type}/${refusal.id}`} variant="small" color={tones.bad.text}>
          {lineFor(refusal)}
        </Text>
      ))}
    </Banner>
  );
};
