import { CommonActions, useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { useDevice } from "../components/app/DeviceContext";
import { Button } from "../components/controls/Button";
import { Banner } from "../components/feedback/Banner";
import { Busy } from "../components/feedback/Busy";
import { useToast } from "../components/feedback/Toasts";
import { Screen } from "../components/layout/Screen";
import { SideBySide } from "../components/layout/SideBySide";
import { toGtin } from "../rules/barcode";
import { lookUpBarcode } from "../store/services/lookupApi";
import { selectActiveProducts } from "../store/slices/products.slice";
import { Viewfinder } from "./scanner/Viewfinder";
import { ProductRow } from "./shared/ProductRow";

const withBarcode = (products, barcode) => {
  const gtin = toGtin(barcode);
  return gtin ? products.filter((product) => toGtin(product.barcode) === gtin) : [];
};

/** Hands its result to the route whose key is `from`. With no such route it goes on to a new product. */
export const Scanner = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const from = useRoute().params?.from;
  const dispatch = useDispatch();
  const toast = useToast();
  const { haptics } = useDevice();
  const [barcode, setBarcode] = useState(null);
  const products = useSelector(selectActiveProducts);
  const owned = useMemo(() => withBarcode(products, barcode), [products, barcode]);
  const isOwned = owned.length > 0;

  const leaveWith = (fields) => {
    if (!navigation.isFocused()) return;
    if (!navigation.getState().routes.some(({ key }) => key === from)) return navigation.replace("ProductNew", fields);
    if (fields) navigation.dispatch({ ...CommonActions.setParams({ scanned: fields }), source: from });
    navigation.goBack();
  };

  const onLookedUp = useEffectEvent(({ outcome, fields }) => {
    if (outcome !== "found") toast({ message: t(`scanner.${outcome}`) });
    leaveWith(fields.credit ? { ...fields, credit: t("scanner.credit", { source: fields.credit }) } : fields);
  });

  useEffect(() => {
    if (barcode) haptics.tick();
  }, [barcode, haptics]);

  useEffect(() => {
    if (!barcode || isOwned) return;
    let wanted = true;
    dispatch(lookUpBarcode(barcode)).then((result) => wanted && onLookedUp(result));
    return () => {
      wanted = false;
    };
  }, [barcode, isOwned, dispatch]);

  if (isOwned) {
    const [{ name, brand, category }] = owned;
    const footer = (
      <SideBySide>
        <Button kind="blush" title={t("scanner.owned.again")} onPress={() => setBarcode(null)} />
        <Button
          title={t("scanner.owned.continue")}
          onPress={() => leaveWith({ barcode, name, category, ...(brand && { brand }) })}
        />
      </SideBySide>
    );
    return (
      <Screen title={t("scanner.title")} footer={footer}>
        <Banner
          tone="warn"
          icon="barcode"
          title={t("scanner.owned.title")}
          message={t("scanner.owned.message", { barcode })}
        />
        {owned.map((product) => (
          <ProductRow key={product.id} product={product} detail={t(`common.statuses.${product.status}`)} />
        ))}
      </Screen>
    );
  }

  return (
    <Screen
      title={t("scanner.title")}
      footer={<Button title={t("scanner.manual")} onPress={() => leaveWith(barcode ? { barcode } : undefined)} />}
    >
      {barcode ? (
        <Busy message={t("scanner.lookingUp", { barcode })} />
      ) : (
        <Viewfinder onCode={(code) => setBarcode((first) => first ?? code)} />
      )}
    </Screen>
  );
};
