import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { Button } from "../components/controls/Button";
import { Row } from "../components/controls/Row";
import { Text } from "../components/controls/Text";
import { useAsk } from "../components/feedback/Dialogs";
import { EmptyState } from "../components/feedback/EmptyState";
import { Screen } from "../components/layout/Screen";
import { SectionedList } from "../components/planning/SectionedList";
import { PRIORITIES } from "../rules/wish";
import { removeWish, saveWish, selectWishes } from "../store/slices/wishlist.slice";
import { useAddProduct } from "./hooks/useAddProduct";
import { useUndoable } from "./hooks/useUndoable";
import { WishSheet } from "./wishlist/WishSheet";

export const Wishlist = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const ask = useAsk();
  const undoable = useUndoable();
  const addProduct = useAddProduct();
  const wishes = useSelector(selectWishes);

  const sections = useMemo(
    () =>
      PRIORITIES.map((priority) => ({
        id: String(priority),
        title: t(`planning.wishlist.sections.${priority}`),
        items: wishes.filter((wish) => wish.priority === priority),
      })),
    [wishes, t]
  );

  const edit = async (wish) => {
    const answer = await ask.custom(WishSheet, { wish, save: (fields) => dispatch(saveWish(fields)) });
    if (answer === "remove") undoable(removeWish(wish), () => t("planning.removed", { name: wish.name }));
  };

  const buy = ({ id, name, brand, note }) => addProduct({ wishId: id, name, brand: brand ?? "", notes: note ?? "" });

  return (
    <Screen
      title={t("planning.wishlist.title")}
      scroll={false}
      footer={<Button title={t("planning.wishlist.add")} onPress={() => edit()} />}
    >
      <SectionedList
        sections={sections}
        empty={
          <EmptyState
            icon="heart-outline"
            title={t("planning.wishlist.emptyTitle")}
            message={t("planning.wishlist.emptyMessage")}
          />
        }
        renderItem={(wish) => (
          <Row
            title={wish.name}
            subtitle={wish.brand}
            onPress={() => edit(wish)}
            actions={
              <Button
                compact
                kind="blush"
                title={t("planning.wishlist.bought")}
                label={t("planning.wishlist.boughtWish", { name: wish.name })}
                onPress={() => buy(wish)}
              />
            }
          >
            {!!wish.note && (
              <Text variant="small" numberOfLines={3}>
                {wish.note}
              </Text>
            )}
          </Row>
        )}
      />
    </Screen>
  );
};
