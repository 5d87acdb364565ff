// All that the first screen does not need. The web build loads it as one more script, once that screen is up.

// Evaluated now, so that opening Reminders or the form does not wait for them.
import "react-native-gesture-handler";
import "react-native-reanimated";

export { Archive } from "../screens/Archive";
export { BeforeYouBuy } from "../screens/BeforeYouBuy";
export { Deleted } from "../screens/Deleted";
export { Filters } from "../screens/Filters";
export { Import } from "../screens/Import";
export { Ingredients } from "../screens/Ingredients";
export { Insights } from "../screens/Insights";
export { Kit } from "../screens/Kit";
export { Kits } from "../screens/Kits";
export { Menu } from "../screens/Menu";
export { Place } from "../screens/Place";
export { Product } from "../screens/Product";
export { ProductEdit } from "../screens/ProductEdit";
export { ProductNew } from "../screens/ProductNew";
export { Reminders } from "../screens/Reminders";
export { Rotation } from "../screens/Rotation";
export { Routines } from "../screens/Routines";
export { Safety } from "../screens/Safety";
export { Scanner } from "../screens/Scanner";
export { Settings } from "../screens/Settings";
export { Shades } from "../screens/Shades";
export { Storage } from "../screens/Storage";
export { Today } from "../screens/Today";
export { Upgrade } from "../screens/Upgrade";
export { UseHistory } from "../screens/UseHistory";
export { Value } from "../screens/Value";
export { Watchlist } from "../screens/Watchlist";
export { Wishlist } from "../screens/Wishlist";
export { loadDecoder } from "../components/scanner/decoder";
export { startWatchers } from "../store/watchers";
