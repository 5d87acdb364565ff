import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { Button } from "../components/controls/Button";
import { Row } from "../components/controls/Row";
import { EmptyState } from "../components/feedback/EmptyState";
import { List } from "../components/layout/List";
import { Screen } from "../components/layout/Screen";
import { createKit, selectKits } from "../store/slices/kits.slice";
import { useKitNamePrompt } from "./kits/useKitNamePrompt";

export const Kits = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const promptName = useKitNamePrompt();
  const kits = useSelector(selectKits);

  const open = ({ id }) => navigation.navigate("Kit", { id });
  const create = () =>
    promptName({ title: t("planning.kits.new"), save: (name) => dispatch(createKit(name)).then(open) });

  return (
    <Screen
      title={t("planning.kits.title")}
      scroll={false}
      footer={<Button title={t("planning.kits.new")} onPress={create} />}
    >
      <List
        data={kits}
        empty={
          <EmptyState
            icon="bag-suitcase-outline"
            title={t("planning.kits.emptyTitle")}
            message={t("planning.kits.emptyMessage")}
          />
        }
        renderItem={({ item: kit }) => (
          <Row
            icon="bag-suitcase-outline"
            title={kit.name}
            subtitle={
              kit.entries.length > 0
                ? t("planning.kits.packed", { packed: kit.packedCount, total: kit.entries.length })
                : t("planning.kits.noItems")
            }
            onPress={() => open(kit)}
          />
        )}
      />
    </Screen>
  );
};
