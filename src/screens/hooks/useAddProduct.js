import { useNavigation } from "@react-navigation/native";
import { useStore } from "react-redux";
import { awaitRecords } from "../../store/launch";
import { upgradeOffered } from "../../store/slices/plan.slice";
import { selectHasRoom } from "../../store/slices/products.slice";
import { selectIsLoaded } from "../../store/slices/records.slice";

/** Opens the form for a new product, or the Upgrade sheet when the free plan is full. */
export const useAddProduct = () => {
  const navigation = useNavigation();
  const store = useStore();
  return async (params) => {
    if (!selectIsLoaded(store.getState())) await store.dispatch(awaitRecords());
    if (!selectHasRoom(store.getState())) store.dispatch(upgradeOffered("unlimitedProducts"));
    // A second tap can arrive before the form covers this screen.
    else if (navigation.isFocused()) navigation.push("ProductNew", params);
  };
};
