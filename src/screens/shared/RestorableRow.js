import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/controls/IconButton";
import { ProductRow } from "./ProductRow";

/** A product in Archive or Recently deleted. */
export const RestorableRow = ({ product, onRestore, onDelete, ...row }) => {
  const { t } = useTranslation();
  const { id, name } = product;
  return (
    <ProductRow
      product={product}
      actions={
        <>
          <IconButton icon="restore" label={t("catalogue.restoreNamed", { name })} onPress={() => onRestore([id])} />
          <IconButton
            icon="trash-can-outline"
            label={t("catalogue.deleteNamed", { name })}
            onPress={() => onDelete([id])}
          />
        </>
      }
      {...row}
    />
  );
};
