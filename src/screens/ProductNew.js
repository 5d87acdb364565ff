import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector, useStore } from "react-redux";
import { useToast } from "../components/feedback/Toasts";
import { upgradeOffered } from "../store/slices/plan.slice";
import { selectHasRoom } from "../store/slices/products.slice";
import { useHeatOffer } from "./hooks/useHeatOffer";
import { PaidOnly } from "./PaidOnly";
import { ProductForm } from "./productForm/ProductForm";

export const ProductNew = ({ route, navigation }) => {
  const { t } = useTranslation();
  const store = useStore();
  const toast = useToast();
  const offerHeatCheck = useHeatOffer();
  const [start, setStart] = useState({ ...route.params, id: undefined });
  const hasRoom = useSelector(selectHasRoom);
  // Once it is open the form stays, so nothing typed is lost if the last place fills meanwhile.
  const [opened, setOpened] = useState(hasRoom);
  if (hasRoom && !opened) setOpened(true);
  if (!opened) return <PaidOnly feature="unlimitedProducts" />;

  const afterSave = ({ id, name, brand, category, storage }, { another }) => {
    if (another && selectHasRoom(store.getState())) {
      // Otherwise a reload would start again from the product that the last one copied.
      navigation.replaceParams({});
      setStart({ brand, category, storage });
      toast({ message: t("catalogue.form.saved", { name }) });
    } else {
      navigation.replace("Product", { id });
      if (another) store.dispatch(upgradeOffered("unlimitedProducts"));
    }
    offerHeatCheck(storage);
  };

  return (
    <ProductForm
      start={start}
      title={t("catalogue.addProduct")}
      focusOn={start.shadeOf && "shade"}
      firstCredit={start.credit}
      onSaved={afterSave}
    />
  );
};
