import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useFormat } from "../../../components/app/useFormat";
import { Section } from "../../../components/layout/Section";
import { SideBySide } from "../../../components/layout/SideBySide";
import { Tile } from "../../../components/layout/Tile";
import { selectProduct } from "../../../store/slices/products.slice";
import { selectUseCount } from "../../../store/slices/uses.slice";

export const BoughtAgain = ({ product }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const previous = useSelector((state) => selectProduct(state, product.previousId));
  const previousCount = useSelector((state) => selectUseCount(state, product.previousId));
  const count = useSelector((state) => previous && selectUseCount(state, product.id));
  if (!previous || previous.deletedAt) return null;
  return (
    <Section small title={t("uses.tab.boughtAgain")}>
      <SideBySide>
        <Tile
          label={t("uses.tab.lastOne", { count: previousCount })}
          value={format.costPerUse(previous, previousCount)}
        />
        <Tile label={t("uses.tab.thisOne", { count })} value={format.costPerUse(product, count)} />
      </SideBySide>
    </Section>
  );
};
