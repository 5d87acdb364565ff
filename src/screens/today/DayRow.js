import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { TickRow } from "../../components/uses/TickRow";
import { useUsageText } from "../../components/uses/useUsageText";
import { isActive } from "../../rules/product";
import { selectToday } from "../../store/slices/app.slice";
import { selectCover } from "../../store/slices/photos.slice";
import { selectProduct } from "../../store/slices/products.slice";
import { selectUseCount, selectUseCountOn } from "../../store/slices/uses.slice";
import { daysBetween } from "../../utils/days";

const NOTES = { archived: "common.statuses.archived", unopened: "common.freshness.unopened" };

const Row = ({ productId, day, showsShade, isPick, idleSince, onAdd, onRemove }) => {
  const { t } = useTranslation();
  const usageText = useUsageText();
  const today = useSelector(selectToday);
  const product = useSelector((state) => selectProduct(state, productId));
  const photo = useSelector((state) => selectCover(state, productId));
  const total = useSelector((state) => selectUseCount(state, productId));
  const count = useSelector((state) => selectUseCountOn(state, productId, day));
  if (!product) return null;

  const note = NOTES[product.status] ?? (isPick && "uses.today.inRotation");
  return (
    <TickRow
      product={product}
      photo={photo}
      count={count}
      showsShade={showsShade}
      detail={
        idleSince && count === 0
          ? t("uses.lastUsedDaysAgo", { count: daysBetween(idleSince, today) })
          : usageText(product, total)
      }
      note={note && t(note)}
      onAdd={isActive(product) ? () => onAdd(productId, day) : null}
      onRemove={() => onRemove(product, day)}
    />
  );
};

export const DayRow = memo(Row);
