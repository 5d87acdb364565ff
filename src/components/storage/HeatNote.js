import { StyleSheet, View } from "react-native";
import { space } from "../../data/theme";
import { Banner } from "../feedback/Banner";
import { lookOf } from "./heatLook";

/** A banner in the look of a heat level. `children` are links, set close under its words. */
export const HeatNote = ({ level, children, ...banner }) => (
  <Banner {...lookOf(level)} {...banner}>
    {!!children && <View style={styles.links}>{children}</View>}
  </Banner>
);

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: space.gutter,
    marginTop: -space.sm,
    marginBottom: -space.sm,
  },
});
