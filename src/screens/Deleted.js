import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useFormat } from "../components/app/useFormat";
import { Text } from "../components/controls/Text";
import { EmptyState } from "../components/feedback/EmptyState";
import { List } from "../components/layout/List";
import { Screen } from "../components/layout/Screen";
import { purgeTimeOf, TRASH_DAYS } from "../rules/product";
import { newestFirst } from "../rules/sorting";
import { selectDeletedProducts } from "../store/slices/products.slice";
import { dayOf } from "../utils/days";
import { useProductActions } from "./hooks/useProductActions";
import { RestorableRow } from "./shared/RestorableRow";

export const Deleted = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { undelete, purge } = useProductActions();
  const deleted = useSelector(selectDeletedProducts);
  const shown = useMemo(() => newestFirst(deleted, "deletedAt"), [deleted]);
  const rule = t("catalogue.deleted.rule", { days: TRASH_DAYS });

  return (
    <Screen title={t("common.menu.to.Deleted")} scroll={false}>
      <List
        data={shown}
        header={
          shown.length > 0 && (
            <Text variant="small" muted>
              {rule}
            </Text>
          )
        }
        empty={<EmptyState icon="trash-can-outline" title={t("catalogue.deleted.empty")} message={rule} />}
        renderItem={({ item }) => (
          <RestorableRow
            product={item}
            detail={t("catalogue.deleted.until", { day: format.day(dayOf(purgeTimeOf(item))) })}
            onRestore={undelete}
            onDelete={purge}
          />
        )}
      />
    </Screen>
  );
};
