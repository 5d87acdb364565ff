import { useSelector } from "react-redux";
import { Busy } from "../components/feedback/Busy";
import { PaidOnly } from "../screens/PaidOnly";
import { selectAllows } from "../store/slices/plan.slice";
import { selectIsLoaded } from "../store/slices/records.slice";
import { MENU, ROUTES } from "./routes";
import { useDeferred } from "./useDeferred";

/** Every screen but the first passes through here, so no way in can miss the plan or precede the records. */
export const RouteScreen = ({ route, navigation }) => {
  const { feature } = ROUTES[route.name];
  const allowed = useSelector((state) => selectAllows(state, feature));
  const isLoaded = useSelector(selectIsLoaded);
  const Content = useDeferred()?.[route.name];
  if (!allowed) return <PaidOnly feature={feature} />;
  if (!Content || !isLoaded) return <Busy />;
  return <Content route={route} navigation={navigation} {...(route.name === "Menu" && { destinations: MENU })} />;
};
