import { StyleSheet, View } from "react-native";
import { space } from "../../data/theme";
import { Banner } from "../feedback/Banner";

/** A banner that is amber while it is hot and grey otherwise. `children` are links, set close under its words. */
export const HeatNote = ({ level, children, ...banner }) => (
  <Banner tone={level === "hot" ? "warn" : "quiet"} icon={level === "wasHot" ? "history" : "thermometer"} {...banner}>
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
