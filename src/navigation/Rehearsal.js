// Imported here to be evaluated early, like everything that this renders.
import "./Stack";
import { StyleSheet, View } from "react-native";
import { ProductFacts } from "../components/collection/ProductFacts";
import { IconButton } from "../components/controls/IconButton";
import { List } from "../components/layout/List";
import { newProduct } from "../rules/product";

const DAY = "2000-01-01";
const BLANK_ROWS = [
  newProduct({ id: "", name: "…", brand: "…", priceMinor: 0, currency: "USD", openedAt: DAY, paoMonths: 1 }, 0),
];

const renderItem = ({ item }) => (
  <>
    <ProductFacts product={item} today={DAY} uses={1} />
    <IconButton icon="plus" tabIndex={-1} />
  </>
);

/**
 * An unseen list row, rendered while the database opens on another thread. The first real rows then find their
 * modules, styles, fonts and formatters ready.
 */
export const Rehearsal = () => (
  <View aria-hidden style={styles.unseen}>
    <List data={BLANK_ROWS} renderItem={renderItem} tabIndex={-1} />
  </View>
);

const styles = StyleSheet.create({
  unseen: { flex: 1, opacity: 0, pointerEvents: "none" },
});
