import { useTranslation } from "react-i18next";
import { Dock } from "../../components/collection/Dock";
import { DockItem } from "../../components/collection/DockItem";
import { useMoveProducts } from "../hooks/useMoveProducts";
import { useProductActions } from "../hooks/useProductActions";

export const SelectionDock = ({ products, onDone }) => {
  const { t } = useTranslation();
  const move = useMoveProducts();
  const { open, archive, remove } = useProductActions();

  const item = (icon, title, action, applies = products.length > 0) => (
    <DockItem
      icon={icon}
      title={title}
      disabled={!applies}
      onPress={async () => (await action(products.map(({ id }) => id))) && onDone()}
    />
  );

  return (
    <Dock>
      {item("dresser-outline", t("catalogue.move"), move)}
      {item(
        "package-variant",
        t("catalogue.markOpened"),
        open,
        products.some(({ status }) => status === "unopened")
      )}
      {item("archive-outline", t("catalogue.archive"), archive)}
      {item("trash-can-outline", t("common.delete"), remove)}
    </Dock>
  );
};
