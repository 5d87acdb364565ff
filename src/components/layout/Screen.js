import { StyleSheet } from "react-native";
import { space } from "../../data/theme";
import { Column } from "./Column";
import { Header } from "./Header";
import { Page } from "./Page";
import { Scroller } from "./Scroller";

/** A titled screen whose children scroll. Pass `scroll={false}` when the child is a List. `top` sits in the header. */
export const Screen = ({ title, right, top, footer, scroll = true, children }) => (
  <Page footer={footer}>
    <Header title={title} right={right}>
      {top}
    </Header>
    {scroll ? (
      <Scroller contentContainerStyle={styles.growing}>
        <Column style={[styles.growing, styles.content]}>{children}</Column>
      </Scroller>
    ) : (
      children
    )}
  </Page>
);

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  content: { gap: space.md, paddingTop: space.lg, paddingBottom: space.xl },
});
