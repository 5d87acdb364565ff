import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { Button } from "../components/controls/Button";
import { IconButton } from "../components/controls/IconButton";
import { useAsk } from "../components/feedback/Dialogs";
import { EmptyState } from "../components/feedback/EmptyState";
import { ProgressBar } from "../components/feedback/ProgressBar";
import { List } from "../components/layout/List";
import { Screen } from "../components/layout/Screen";
import { Section } from "../components/layout/Section";
import { addToKit, deleteKit, renameKit, selectKit, unpackKit } from "../store/slices/kits.slice";
import { useAttempt } from "./hooks/useAttempt";
import { usePickProducts } from "./hooks/usePickProducts";
import { useUndoable } from "./hooks/useUndoable";
import { KitItemRow } from "./kits/KitItemRow";
import { useKitNamePrompt } from "./kits/useKitNamePrompt";

const keyOf = ({ item }) => item.id;

export const Kit = ({ route, navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const ask = useAsk();
  const attempt = useAttempt();
  const undoable = useUndoable();
  const pickProducts = usePickProducts();
  const promptName = useKitNamePrompt();
  const { id } = route.params;
  const kit = useSelector((state) => selectKit(state, id));

  if (!kit) {
    return (
      <Screen title={t("planning.kits.title")}>
        <EmptyState icon="bag-suitcase-off-outline" title={t("planning.kits.gone")}>
          <Button title={t("planning.kits.seeAll")} onPress={() => navigation.popTo("Kits")} />
        </EmptyState>
      </Screen>
    );
  }

  const { name, entries, packedCount } = kit;
  const progress = t("planning.kits.packed", { packed: packedCount, total: entries.length });

  const add = async () => {
    const ids = await pickProducts(
      t("planning.kits.add"),
      entries.map(({ product }) => product)
    );
    if (ids.length > 0) attempt(addToKit(id, ids));
  };

  const rename = () =>
    promptName({ title: t("planning.kits.rename"), value: name, save: (text) => dispatch(renameKit(id, text)) });

  const remove = async () => {
    const sure = await ask.confirm({
      destructive: true,
      title: t("planning.kits.deleteTitle", { name }),
      message: t("planning.kits.deleteMessage"),
      confirm: t("planning.kits.delete"),
    });
    if (sure && (await attempt(deleteKit(id))).ok) navigation.popTo("Kits");
  };

  const showMore = async () => {
    const options = [
      { value: "rename", icon: "pencil-outline", title: t("planning.kits.rename") },
      { value: "remove", icon: "trash-can-outline", title: t("planning.kits.delete") },
    ];
    const choice = await ask.choose({ title: name, options });
    ({ rename, remove })[choice]?.();
  };

  const unpack = () => undoable(unpackKit(id), () => t("planning.kits.unpacked"));

  return (
    <Screen
      title={name}
      scroll={false}
      right={<IconButton icon="dots-horizontal" label={t("planning.kits.more")} onPress={showMore} />}
      footer={<Button title={t("planning.kits.add")} onPress={add} />}
    >
      <List
        data={entries}
        keyExtractor={keyOf}
        header={
          entries.length > 0 && (
            <Section
              title={progress}
              action={
                <Button kind="link" title={t("planning.kits.unpack")} disabled={packedCount === 0} onPress={unpack} />
              }
            >
              <ProgressBar label={progress} value={packedCount / entries.length} />
            </Section>
          )
        }
        empty={
          <EmptyState
            icon="bag-suitcase-outline"
            title={t("planning.kits.noItems")}
            message={t("planning.kits.noItemsMessage")}
          />
        }
        renderItem={({ item: entry }) => <KitItemRow {...entry} />}
      />
    </Screen>
  );
};
