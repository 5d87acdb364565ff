import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { selectProduct } from "../store/slices/products.slice";
import { useHeatOffer } from "./hooks/useHeatOffer";
import { MissingProduct } from "./product/MissingProduct";
import { ProductForm } from "./productForm/ProductForm";

export const ProductEdit = ({ route, navigation }) => {
  const { t } = useTranslation();
  const offerHeatCheck = useHeatOffer();
  const [start] = useState({ id: route.params.id });
  const exists = useSelector((state) => !!selectProduct(state, start.id));
  // Asked once, so that a deletion which syncs in does not take away what is being typed.
  const [wasDeleted] = useState(useSelector((state) => !!selectProduct(state, start.id)?.deletedAt));
  if (!exists || wasDeleted) return <MissingProduct />;

  const afterSave = ({ id, storage }) => {
    navigation.popTo("Product", { id });
    offerHeatCheck(storage);
  };

  return <ProductForm start={start} title={t("catalogue.editProduct")} onSaved={afterSave} />;
};
