import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "../../../components/layout/Section";
import { readUses } from "../../../store/usageQueries";
import { useStoredValue } from "../../hooks/useStoredValue";
import { UseRow } from "../../useHistory/UseRow";

const SHOWN = 3;

export const LatestUses = ({ product, revision }) => {
  const { t } = useTranslation();
  const { id } = product;
  const { value: uses } = useStoredValue(
    useMemo(() => readUses(id, { limit: SHOWN }), [id]),
    revision
  );
  if (!uses?.length) return null;
  return (
    <Section small title={t("uses.tab.latest")}>
      {uses.map((use) => (
        <UseRow key={use.id} use={use} name={product.name} />
      ))}
    </Section>
  );
};
