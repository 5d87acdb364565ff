import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { useFormat } from "../../components/app/useFormat";
import { Button } from "../../components/controls/Button";
import { Row } from "../../components/controls/Row";
import { Text } from "../../components/controls/Text";
import { useAsk } from "../../components/feedback/Dialogs";
import { FactTable } from "../../components/product/FactTable";
import { placeIcon } from "../../data/placeIcons";
import { space } from "../../data/theme";
import { RECORD_TYPES } from "../../rules/recordTypes";
import { intervalOf, scheduleOf } from "../../rules/reminders";
import { updateProduct } from "../../store/productActions";
import { selectPlace } from "../../store/slices/places.slice";
import { selectReminderChoice } from "../../store/slices/reminders.slice";
import { useAddProduct } from "../hooks/useAddProduct";
import { useProductActions } from "../hooks/useProductActions";
import { RatingSection } from "./RatingSection";

const factsOf = (t, format, product, reminder) => {
  const { category, type, priceMinor, currency, size, sizeUnit, purchaseDate, openedAt, paoMonths, barcode } = product;
  const isPriced = priceMinor !== null;
  return [
    [t("common.fields.category"), t(`common.categories.${category}`)],
    [t("common.fields.type"), type && t(`common.types.${type}`)],
    [t("common.fields.priceMinor"), isPriced && format.money(priceMinor, currency)],
    [t("common.fields.size"), size && `${format.number(size, 3)} ${sizeUnit ?? ""}`.trim()],
    [t("catalogue.detail.pricePer", { unit: sizeUnit }), isPriced && size && sizeUnit && format.pricePerUnit(product)],
    [t("common.fields.purchaseDate"), purchaseDate && format.day(purchaseDate)],
    [t("common.fields.openedAt"), openedAt && format.day(openedAt)],
    [t("catalogue.detail.pao"), paoMonths && t("common.months", { count: paoMonths })],
    [
      t("common.fields.reminder"),
      reminder && t(`reminders.schedule.${reminder.kind}`, { count: intervalOf(scheduleOf(reminder)) }),
    ],
    [t("common.fields.barcode"), barcode],
  ];
};

export const AboutTab = ({ product }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const ask = useAsk();
  const addProduct = useAddProduct();
  const { open } = useProductActions();
  const { id, notes, storage, status, shadeColor } = product;
  const reminder = useSelector((state) => status !== "archived" && selectReminderChoice(state, id));
  const place = useSelector((state) => storage && selectPlace(state, storage));

  const editNotes = () =>
    ask.prompt({
      title: product.name,
      label: t("common.fields.notes"),
      value: notes,
      multiline: true,
      validate: RECORD_TYPES.product.notes.problem,
      save: (text) => dispatch(updateProduct(id, { notes: text || null })),
    });

  return (
    <>
      {status === "unopened" && (
        <Button kind="blush" icon="package-variant" title={t("catalogue.markOpened")} onPress={() => open([id])} />
      )}
      <View style={styles.copies}>
        <Button
          kind="link"
          icon="plus"
          title={t("catalogue.detail.anotherShade")}
          onPress={() => addProduct({ shadeOf: id })}
        />
        <Button
          kind="link"
          icon="autorenew"
          title={t("catalogue.detail.boughtAgain")}
          onPress={() => addProduct({ againOf: id })}
        />
      </View>
      <Row
        icon="note-text-outline"
        title={t(notes ? "common.fields.notes" : "catalogue.detail.addNote")}
        onPress={editNotes}
      >
        {!!notes && <Text variant="small">{notes}</Text>}
      </Row>
      {!!storage && (
        <Row
          icon={place ? placeIcon(place) : "dresser-outline"}
          title={storage}
          subtitle={t("common.fields.storage")}
          onPress={status === "archived" ? undefined : () => navigation.push("Place", { name: storage })}
        />
      )}
      <FactTable facts={factsOf(t, format, product, reminder)} />
      {!!shadeColor && status !== "archived" && (
        <Row
          icon="palette-outline"
          title={t("shades.compare")}
          onPress={() => navigation.push("Shades", { productId: id })}
        />
      )}
      <RatingSection product={product} />
    </>
  );
};

const styles = StyleSheet.create({
  copies: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-around",
    columnGap: space.md,
    marginVertical: -space.xs,
  },
});
