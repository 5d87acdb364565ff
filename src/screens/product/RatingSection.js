import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { Button } from "../../components/controls/Button";
import { Row } from "../../components/controls/Row";
import { useAsk } from "../../components/feedback/Dialogs";
import { Section } from "../../components/layout/Section";
import { Stars } from "../../components/planning/Stars";
import { rateProduct, saveRepurchaseNote } from "../../store/ratingActions";
import { useAttempt } from "../hooks/useAttempt";
import { usePlanGate } from "../hooks/usePlanGate";

export const RatingSection = ({ product: { id, rating, repurchaseNote } }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const ask = useAsk();
  const attempt = useAttempt();
  const { allowed, offer } = usePlanGate("ratings");

  if (!allowed) {
    return (
      <Row
        quiet
        icon="lock-outline"
        title={t("planning.rating.locked")}
        subtitle={t("planning.rating.paidOnly")}
        onPress={offer}
      />
    );
  }

  const rate = (value) => attempt(rateProduct(id, value));
  const editNote = () =>
    ask.prompt({
      multiline: true,
      title: t("planning.rating.question"),
      label: t("common.fields.repurchaseNote"),
      value: repurchaseNote,
      save: (note) => dispatch(saveRepurchaseNote(id, note)),
    });

  return (
    <Section
      small
      title={t("planning.rating.title")}
      action={<Button kind="link" title={t("planning.rating.clear")} disabled={!rating} onPress={() => rate(null)} />}
    >
      <Stars label={t("planning.rating.title")} value={rating} onChange={rate} />
      <Row
        icon="cart-outline"
        title={t("common.fields.repurchaseNote")}
        subtitle={repurchaseNote ?? t("planning.rating.question")}
        onPress={editNote}
      />
    </Section>
  );
};
